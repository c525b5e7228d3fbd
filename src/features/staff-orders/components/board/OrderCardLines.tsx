import type { Order, OrderLine } from "@/domain/orders";
import { Text } from "@/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatDeliveryAddress, getCustomerName } from "../../orderDisplay";
import { LineInstructions } from "../LineInstructions";

const MAX_LINE_COUNT = 6;

function CardLine({ line }: { line: OrderLine }): ReactNode {
  return (
    <View className="flex-row gap-1">
      <Text className="min-w-6 text-right">{`${line.quantity} ×`}</Text>
      <View className="flex-1">
        <Text>{line.nameSnapshot}</Text>
        <LineInstructions line={line} />
      </View>
    </View>
  );
}

/** The customer's name, with the lines or, once a delivery has left the shop, its address. */
export function OrderCardLines({ order }: { order: Order }): ReactNode {
  const { addressSnapshot, status } = order;
  const hasLeftShop = status === "out_for_delivery" || status === "completed";
  const address = hasLeftShop ? addressSnapshot : null;
  const lines = address ? [] : order.lines;
  const hiddenLines = lines.slice(MAX_LINE_COUNT);
  const hasHiddenNote = hiddenLines.some(({ note }) => note !== "");
  return (
    <View>
      <Text variant="bodyStrong" numberOfLines={2}>
        {getCustomerName(order)}
      </Text>
      {address && <Text>{formatDeliveryAddress(address)}</Text>}
      {lines.slice(0, MAX_LINE_COUNT).map((line, index) => (
        <CardLine key={index} line={line} />
      ))}
      {hiddenLines.length > 0 && (
        <Text variant="smallStrong" color="muted">
          {`+ ${hiddenLines.length} more${hasHiddenNote ? ", with notes" : ""}`}
        </Text>
      )}
    </View>
  );
}
