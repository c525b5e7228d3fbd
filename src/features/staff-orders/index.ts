export { OrderHistoryScreen } from "./OrderHistoryScreen";
export { OrderMonitor } from "./OrderMonitor";
export { ScheduledOrdersScreen } from "./ScheduledOrdersScreen";
export { StaffOrderDetailScreen } from "./StaffOrderDetailScreen";
export { StaffOrdersScreen } from "./StaffOrdersScreen";
