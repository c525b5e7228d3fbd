import { formatPenceCompact } from "@/domain/money";
import { useIsDeliveryOffered, useShopQuery } from "@/features/shop";
import { Text } from "@/ui";
import type { ReactNode } from "react";

export function DeliveryTerms(): ReactNode {
  const settings = useShopQuery().data?.settings;
  const isDeliveryOffered = useIsDeliveryOffered();
  if (!settings) return null;

  const { deliveryFeePence, minOrderPence } = settings;
  const fee =
    deliveryFeePence > 0 ? `Delivery ${formatPenceCompact(deliveryFeePence)}` : "Free delivery";
  const minimum = minOrderPence > 0 ? ` · ${formatPenceCompact(minOrderPence)} minimum` : "";
  return (
    <Text variant="small" color="muted">
      {isDeliveryOffered ? fee + minimum : "Collection only"}
    </Text>
  );
}
