export { ScheduledOrdersScreen as default } from "@/features/staff-orders";
