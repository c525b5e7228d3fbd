export { MenuItemPhoto } from "./components/MenuItemPhoto";
export { fetchCategories } from "./fetchCategories";
export { useMenuQuery, useMenuRestoration, type Menu } from "./hooks/useMenu";
