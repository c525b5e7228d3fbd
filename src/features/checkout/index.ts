export { CheckoutScreen } from "./CheckoutScreen";
export { usePendingOrderRecovery } from "./hooks/usePendingOrderRecovery";
export { redirectSystemPath } from "./redirectSystemPath";
