import { formatPence } from "@/domain/money";
import { getConfirmedRefundPence, type Order } from "@/domain/orders";
import { calculateLineTotalPence } from "@/domain/pricing";
import { describePayment, formatLineTitle, listLineDetails } from "@/domain/receipts";
import { PriceAdjustmentRows } from "@/features/shop";
import { AmountRow, Card, Divider } from "@/ui";
import type { ReactNode } from "react";
import { OrderLineRow } from "./OrderLineRow";

/** An order's lines, adjustments and payment. */
export function OrderSummaryCard({ order }: { order: Order }): ReactNode {
  const refundedPence = getConfirmedRefundPence(order);
  const isPartlyRefunded = refundedPence > 0 && order.paymentStatus !== "refunded";
  return (
    <Card className="gap-2">
      {order.lines.map((line, index) => (
        <OrderLineRow
          key={index}
          label={formatLineTitle(line)}
          value={formatPence(calculateLineTotalPence(line))}
          details={listLineDetails(line)}
        />
      ))}
      <PriceAdjustmentRows totals={order} fulfilment={order.fulfilment} />
      <Divider />
      <AmountRow
        variant="bodyStrong"
        label={describePayment(order)}
        amount={formatPence(order.totalPence)}
      />
      {isPartlyRefunded && (
        <AmountRow label="Refunded" amount={`−${formatPence(refundedPence)}`} color="success" />
      )}
    </Card>
  );
}
