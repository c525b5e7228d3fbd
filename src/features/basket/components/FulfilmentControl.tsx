import { fulfilmentSchema, type Fulfilment } from "@/domain/fields";
import { FULFILMENT_DISPLAY, useIsDeliveryOffered } from "@/features/shop";
import { setFulfilment, useBasketStore } from "@/stores";
import { Notice, SegmentedControl } from "@/ui";
import type { ReactNode } from "react";

const SEGMENTS = fulfilmentSchema.options.map((value) => ({ value, ...FULFILMENT_DISPLAY[value] }));

export function FulfilmentControl({ fulfilment }: { fulfilment: Fulfilment }): ReactNode {
  const isDeliveryOffered = useIsDeliveryOffered();
  const wasDeliveryChosen = useBasketStore((state) => state.fulfilment === "delivery");
  if (!isDeliveryOffered) {
    return (
      <Notice
        tone={wasDeliveryChosen ? "warning" : "neutral"}
        icon={FULFILMENT_DISPLAY.collection.icon}
        title="Collection only."
        message="No deliveries just now."
      />
    );
  }
  return (
    <SegmentedControl
      label="How to get your order"
      segments={SEGMENTS}
      value={fulfilment}
      onChange={setFulfilment}
    />
  );
}
