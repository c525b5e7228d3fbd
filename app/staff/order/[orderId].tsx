export { StaffOrderDetailScreen as default } from "@/features/staff-orders";
