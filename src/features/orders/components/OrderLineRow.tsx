import type { ReceiptLine } from "@/domain/receipts";
import { AmountRow, Text } from "@/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

export function OrderLineRow({ label, value, details }: ReceiptLine): ReactNode {
  return (
    <View>
      <AmountRow label={label} amount={value} />
      {details.map((detail) => (
        <Text key={detail} variant="small" color="muted">
          {detail}
        </Text>
      ))}
    </View>
  );
}
