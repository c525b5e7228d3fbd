export { ActiveOrderCards } from "./components/ActiveOrderCard";
export { OrderSummaryCard } from "./components/OrderSummaryCard";
export { ReorderCard } from "./components/ReorderCard";
export { SkippedItemsNotice } from "./components/SkippedItemsNotice";
export { OrdersScreen } from "./OrdersScreen";
export { OrderTrackingScreen } from "./OrderTrackingScreen";
export { ReceiptScreen } from "./ReceiptScreen";
