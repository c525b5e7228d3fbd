import type { Allergen } from "@/domain/allergens";
import { describeAllergyWarning, describeLineAllergens } from "@/domain/board";
import { formatPence } from "@/domain/money";
import type { Order, OrderLine, PaymentStatus } from "@/domain/orders";
import { describePayment } from "@/domain/receipts";
import { PriceAdjustmentRows } from "@/features/shop";
import { AmountRow, Badge, Card, Divider, Text, type Tone } from "@/ui";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { LineInstructions } from "../LineInstructions";

const PAYMENT_TONES: Partial<Record<PaymentStatus, Tone>> = {
  paid: "success",
  cash_due: "warning",
  failed: "danger",
};

function KitchenLine({ line, allergies }: { line: OrderLine; allergies: Allergen[] }): ReactNode {
  const allergenList = describeLineAllergens(line);
  const allergyWarning = describeAllergyWarning(line, allergies);
  return (
    <View>
      <AmountRow
        variant="bodyStrong"
        label={`${line.quantity} × ${line.nameSnapshot}`}
        amount={formatPence(line.unitPricePence * line.quantity)}
      />
      <LineInstructions line={line} />
      {allergenList !== null && (
        <Text variant="caption" color="muted" className="mt-0.5">
          {allergenList}
        </Text>
      )}
      {allergyWarning !== null && (
        <View className="mt-1 flex-row">
          <Badge tone="danger" icon={ShieldAlert} label={allergyWarning} />
        </View>
      )}
    </View>
  );
}

export function KitchenLinesCard({ order }: { order: Order }): ReactNode {
  return (
    <Card className="gap-2">
      {order.lines.map((line, index) => (
        <KitchenLine key={index} line={line} allergies={order.allergies} />
      ))}
      <PriceAdjustmentRows totals={order} fulfilment={order.fulfilment} />
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Badge tone={PAYMENT_TONES[order.paymentStatus]} label={describePayment(order)} />
        <Text variant="subheading">{formatPence(order.totalPence)}</Text>
      </View>
      {order.refundedPence > 0 && (
        <AmountRow
          label="Refunded"
          amount={`−${formatPence(order.refundedPence)}`}
          color="danger"
        />
      )}
    </Card>
  );
}
