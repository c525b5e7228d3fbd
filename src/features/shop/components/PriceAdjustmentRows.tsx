import type { Fulfilment } from "@/domain/fields";
import { formatPence } from "@/domain/money";
import type { OrderTotals } from "@/domain/orders";
import { AmountRow } from "@/ui";
import type { ReactNode } from "react";

type Props = { totals: OrderTotals; fulfilment: Fulfilment };

/** The rows between the subtotal and the total of a basket or an order. */
export function PriceAdjustmentRows({
  totals: { discountPence, deliveryFeePence },
  fulfilment,
}: Props): ReactNode {
  return (
    <>
      {discountPence > 0 && (
        <AmountRow label="Discount" amount={`−${formatPence(discountPence)}`} color="success" />
      )}
      {fulfilment === "delivery" && (
        <AmountRow
          label="Delivery fee"
          amount={deliveryFeePence === 0 ? "Free" : formatPence(deliveryFeePence)}
        />
      )}
    </>
  );
}
