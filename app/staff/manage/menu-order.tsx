export { SortOrderScreen as default } from "@/features/staff-menu";
