import { fulfilmentSchema, type Fulfilment } from "@/domain/fields";
import { FULFILMENT_DISPLAY, useIsDeliveryOffered } from "@/features/shop";
import { setFulfilment } from "@/stores";
import { Notice, SegmentedControl } from "@/ui";
import type { ReactNode } from "react";

const SEGMENTS = fulfilmentSchema.options.map((value) => ({ value, ...FULFILMENT_DISPLAY[value] }));

export function FulfilmentControl({ fulfilment }: { fulfilment: Fulfilment }): ReactNode {
  const isDeliveryOffered = useIsDeliveryOffered();
  if (!isDeliveryOffered) {
    return (
      <Notice
        icon={FULFILMENT_DISPLAY.collection.icon}
        title="Collection only."
        message="We're not delivering at the moment."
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
