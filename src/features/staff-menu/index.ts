export { CategoryEditorScreen } from "./CategoryEditorScreen";
export { DealEditorScreen } from "./DealEditorScreen";
export { MenuImportScreen } from "./MenuImportScreen";
export { MenuItemEditorScreen } from "./MenuItemEditorScreen";
export { SortOrderScreen } from "./SortOrderScreen";
export { StaffMenuScreen } from "./StaffMenuScreen";
