import type { Allergen } from "@/domain/allergens";
import { describeAllergyWarning, describeLineAllergens } from "@/domain/board";
import { formatPence } from "@/domain/money";
import {
  getConfirmedRefundPence,
  type Order,
  type OrderLine,
  type PaymentStatus,
} from "@/domain/orders";
import { calculateLineTotalPence } from "@/domain/pricing";
import { describePayment, formatLineTitle } from "@/domain/receipts";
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
        label={formatLineTitle(line)}
        amount={formatPence(calculateLineTotalPence(line))}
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
  const refundPence = getConfirmedRefundPence(order);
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
      {refundPence > 0 && (
        <AmountRow label="Refunded" amount={`−${formatPence(refundPence)}`} color="danger" />
      )}
      {order.owedPence > 0 && (
        <AmountRow label="We still owe" amount={formatPence(order.owedPence)} color="warning" />
      )}
    </Card>
  );
}
