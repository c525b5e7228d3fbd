export { StaffOrdersScreen as default } from "@/features/staff-orders";
