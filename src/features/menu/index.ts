export { MenuItemPhoto } from "./components/MenuItemPhoto";
export { fetchCategories } from "./fetchCategories";
export { restoreMenu, useMenuQuery, type Menu } from "./hooks/useMenu";
export { BasketBar, BasketBarSpacer } from "./components/BasketBar";
export { CategoryChips } from "./components/CategoryChips";
export { MenuContent } from "./components/MenuContent";
export { SavedMenuBanner } from "./components/SavedMenuBanner";
export { ItemDetailScreen } from "./ItemDetailScreen";
export { MenuScreen } from "./MenuScreen";
