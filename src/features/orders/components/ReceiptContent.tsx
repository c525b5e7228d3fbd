import type { Order } from "@/domain/orders";
import { createReceipt, type Receipt, type ReceiptRow } from "@/domain/receipts";
import { CrossContaminationNotice } from "@/features/allergies";
import { useShopSettings } from "@/features/shop";
import { AmountRow, Card, Divider, Logo, Notice, ScreenBody, Text } from "@/ui";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { OrderLineRow } from "./OrderLineRow";

function OrderDetailRow({ label, value }: ReceiptRow): ReactNode {
  return (
    <View accessible className="flex-row gap-4">
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant="small" className="flex-1 text-right">
        {value}
      </Text>
    </View>
  );
}

function PriceCard({ receipt }: { receipt: Receipt }): ReactNode {
  return (
    <Card className="gap-3">
      {receipt.lines.map((line, index) => (
        <OrderLineRow key={index} {...line} />
      ))}
      <Divider />
      <View className="gap-1">
        {receipt.priceRows.map(({ label, value }) => (
          <AmountRow key={label} label={label} amount={value} />
        ))}
      </View>
      <Divider />
      <AmountRow variant="heading" label="Total" amount={receipt.total} />
      {receipt.refund !== null && (
        <AmountRow label="Refunded" amount={receipt.refund} color="success" />
      )}
    </Card>
  );
}

export function ReceiptContent({ order }: { order: Order }): ReactNode {
  const receipt = createReceipt(order, useShopSettings());
  return (
    <ScreenBody>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <Logo />
          <View className="flex-1">
            <Text role="heading" variant="subheading">
              Lantern Lane
            </Text>
            <Text variant="caption" color="muted">
              {receipt.shopContactLines.join("\n")}
            </Text>
          </View>
        </View>
        <Divider />
        <View className="gap-1">
          {receipt.orderDetails.map((row) => (
            <OrderDetailRow key={row.label} {...row} />
          ))}
        </View>
      </Card>
      {receipt.declaredAllergies !== null && (
        <Notice
          tone="warning"
          icon={ShieldAlert}
          title="Your allergies:"
          message={receipt.declaredAllergies}
        />
      )}
      <PriceCard receipt={receipt} />
      <CrossContaminationNotice />
    </ScreenBody>
  );
}
