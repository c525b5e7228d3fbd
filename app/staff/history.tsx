export { OrderHistoryScreen as default } from "@/features/staff-orders";
