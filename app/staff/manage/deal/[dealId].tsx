export { DealEditorScreen as default } from "@/features/staff-menu";
