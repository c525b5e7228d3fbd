export { MenuImportScreen as default } from "@/features/staff-menu";
