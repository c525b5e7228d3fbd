export { MenuItemEditorScreen as default } from "@/features/staff-menu";
