export { CategoryEditorScreen as default } from "@/features/staff-menu";
