export {
  cancelOrder,
  confirmPayment,
  getOrder,
  listActiveOrders,
  listPastOrders,
} from "./customerCalls";
export { placeOrder } from "./placeOrder";
export { listFullSlots } from "./slotCapacity";
export {
  acceptOrder,
  cancelAcceptedOrder,
  markCashPaid,
  markNoShow,
  refundOrder,
  rejectOrder,
  setStatus,
  updateReadyTime,
} from "./staffActions";
export {
  getStaffOrder,
  listFailedRepayments,
  listLiveOrders,
  listOrderHistory,
} from "./staffQueries";
export { validateBasket } from "./validateBasket";
