import { isOrderTerminated, type Order } from "@/domain/orders";
import { describePaymentOutcome, describeProgress } from "@/domain/receipts";
import { Icon, Text, useAnnouncement } from "@/ui";
import CircleX from "lucide-react-native/icons/circle-x";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { View } from "react-native";

/** Heads the tracking screen of an order that is terminated or not paid yet. */
export function OutcomeCard({ order }: { order: Order }): ReactNode {
  const headline = describeProgress(order);
  const paymentOutcome =
    describePaymentOutcome(order) ?? "The shop gets your order once it's paid.";
  useAnnouncement(`${headline}. ${paymentOutcome}`);
  return (
    <View className="items-start gap-2 rounded-card bg-brand-tint p-5">
      <Icon icon={isOrderTerminated(order) ? CircleX : Clock} size={32} color="brand" />
      <Text role="heading" variant="heading">
        {headline}
      </Text>
      {order.rejectReason ? <Text className="max-w-full">{`“${order.rejectReason}”`}</Text> : null}
      <Text color="muted">{paymentOutcome}</Text>
    </View>
  );
}
