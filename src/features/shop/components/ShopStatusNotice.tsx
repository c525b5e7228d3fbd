import { getShopStatus } from "@/domain/schedule";
import { Notice } from "@/ui";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { useNow } from "../hooks/useServerTime";
import { useShopQuery } from "../hooks/useShop";
import { describeShopStatus, SHOP_STATE_DISPLAY } from "../shopStatusText";

/** Renders nothing while the shop is open as usual. */
export function ShopStatusNotice(): ReactNode {
  const settings = useShopQuery().data?.settings;
  const now = useNow();
  const message = settings && describeShopStatus(settings, now);
  if (!message) return null;

  const { label } = SHOP_STATE_DISPLAY[getShopStatus(settings, now).state];
  return <Notice tone="warning" icon={Clock} title={`${label}.`} message={message} />;
}
