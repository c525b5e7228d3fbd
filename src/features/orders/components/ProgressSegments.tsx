import { STATUS_SEQUENCES, type Order } from "@/domain/orders";
import { getCustomerStatus } from "@/domain/receipts";
import { MOTION_DURATION_MS } from "@/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

const UNREACHED_OPACITY = 0.3;

function Segment({ isReached }: { isReached: boolean }): ReactNode {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isReached ? 1 : UNREACHED_OPACITY, { duration: MOTION_DURATION_MS }),
  }));
  return (
    <Animated.View style={[{ flex: 1 }, opacityStyle]}>
      <View className="h-[5px] rounded-full bg-on-brand" />
    </Animated.View>
  );
}

/** One segment for each status, on a `brand-solid` background. The text beside it says the same. */
export function ProgressSegments({ order }: { order: Order }): ReactNode {
  const statuses = STATUS_SEQUENCES[order.fulfilment];
  const currentIndex = statuses.indexOf(getCustomerStatus(order));
  return (
    <View aria-hidden className="flex-row gap-1">
      {statuses.map((status, index) => (
        <Segment key={status} isReached={index <= currentIndex} />
      ))}
    </View>
  );
}
