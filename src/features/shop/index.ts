export { CallShopButton } from "./components/CallShopButton";
export { PriceAdjustmentRows } from "./components/PriceAdjustmentRows";
export { dialPhoneNumber } from "./dialPhoneNumber";
export { FULFILMENT_DISPLAY } from "./fulfilmentDisplay";
export { useNow, useServerClock } from "./hooks/useServerTime";
export {
  useIsDeliveryOffered,
  useShopPolling,
  useShopQuery,
  useShopSettings,
} from "./hooks/useShop";
export { ShopStatusNotice } from "./components/ShopStatusNotice";
export { describeShopStatus, SHOP_STATE_DISPLAY } from "./shopStatusText";
