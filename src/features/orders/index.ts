export { ActiveOrderCards } from "./components/ActiveOrderCard";
export { ReorderCard } from "./components/ReorderCard";
export { SkippedItemsNotice } from "./components/SkippedItemsNotice";
export { OrdersScreen } from "./OrdersScreen";
export { OrderTrackingScreen } from "./OrderTrackingScreen";
export { ReceiptScreen } from "./ReceiptScreen";
