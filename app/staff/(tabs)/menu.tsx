export { StaffMenuScreen as default } from "@/features/staff-menu";
