import type { Order } from "@/domain/orders";
import { FULFILMENT_DISPLAY } from "@/features/shop";
import { Icon, MOTION_DURATION_MS, Text, TONES, type Tone } from "@/ui";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { openOrder } from "../../navigation";
import { NextStepButton } from "../NextStepButton";
import { OrderBadges } from "./OrderBadges";
import { OrderCardLines } from "./OrderCardLines";
import { QuickAcceptButton } from "./QuickAcceptButton";

type HeaderProps = { order: Order; tone: Tone; timingText: string };

function CardHeader({ order, tone, timingText }: HeaderProps): ReactNode {
  const { color } = TONES[tone];
  // The neutral tint is also the colour of a tablet's columns.
  const backgroundClass = tone === "neutral" ? "bg-border" : TONES[tone].backgroundClass;
  const fulfilment = FULFILMENT_DISPLAY[order.fulfilment];
  return (
    <View
      className={clsx(
        "flex-row flex-wrap items-center justify-between gap-x-2 px-3 py-2",
        backgroundClass,
      )}
    >
      <View className="shrink flex-row flex-wrap items-center gap-x-1.5">
        <Text variant="heading" color={color}>
          {order.number}
        </Text>
        <Icon icon={fulfilment.icon} size={17} color={color} />
        <Text variant="smallStrong" color={color}>
          {fulfilment.label}
        </Text>
      </View>
      <Text variant="smallStrong" color={color}>
        {timingText}
      </Text>
    </View>
  );
}

type ActionProps = {
  order: Order;
  slotReadyTime: string | null;
  deferredCookingTime: string | null;
};

function CardAction({ order, slotReadyTime, deferredCookingTime }: ActionProps): ReactNode {
  if (order.status === "placed") {
    return <QuickAcceptButton order={order} slotReadyTime={slotReadyTime} />;
  }
  if (deferredCookingTime === null) return <NextStepButton order={order} variant="secondary" />;
  // Starting early cannot be undone, so only the order's own screen offers it.
  return <Text variant="small" color="muted">{`Cook from ${deferredCookingTime}`}</Text>;
}

type Props = HeaderProps & ActionProps & { slotTime: string | null };

export function OrderCardView({
  order,
  tone,
  timingText,
  slotTime,
  slotReadyTime,
  deferredCookingTime,
}: Props): ReactNode {
  return (
    <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)}>
      <View
        role="group"
        aria-label={`Order ${order.number}`}
        className="mb-3 overflow-hidden rounded-card border border-border bg-surface"
      >
        <Pressable role="button" onPress={() => openOrder(order)} className="active:opacity-70">
          <CardHeader order={order} tone={tone} timingText={timingText} />
          <View className="gap-2 px-3 py-2.5">
            <OrderCardLines order={order} />
            <OrderBadges order={order} slotTime={slotTime} />
          </View>
        </Pressable>
        <View className="px-3 pb-3">
          <CardAction
            order={order}
            slotReadyTime={slotReadyTime}
            deferredCookingTime={deferredCookingTime}
          />
        </View>
      </View>
    </Animated.View>
  );
}
