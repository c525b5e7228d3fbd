import { formatPence, formatPenceCompact } from "@/domain/money";
import type { BasketQuote } from "@/domain/pricing";
import type { ShopSettings } from "@/domain/settings";
import { Card, MOTION_DURATION_MS, Text, useColors } from "@/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

type Threshold = { label: string; targetPence: number; remainingPence: number };

function findNextThreshold(quote: BasketQuote, settings: ShopSettings): Threshold | null {
  const { minOrderPence, freeDeliveryOverPence, deliveryFeePence } = settings;
  if (quote.minOrderShortfallPence > 0) {
    const label = `delivery (${formatPenceCompact(minOrderPence)} minimum)`;
    return { label, targetPence: minOrderPence, remainingPence: quote.minOrderShortfallPence };
  }
  if (!freeDeliveryOverPence || deliveryFeePence === 0 || quote.deal?.type === "freeDelivery")
    return null;
  const remainingPence = Math.max(0, freeDeliveryOverPence - quote.subtotalPence);
  return { label: "free delivery", targetPence: freeDeliveryOverPence, remainingPence };
}

function ProgressBar({ fraction }: { fraction: number }): ReactNode {
  const colors = useColors();
  const backgroundColor = fraction === 1 ? colors.success : colors.brand;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${fraction * 100}%` as const, { duration: MOTION_DURATION_MS }),
  }));
  return (
    <View aria-hidden className="overflow-hidden rounded-full bg-border">
      <Animated.View style={[styles.bar, { backgroundColor }, widthStyle]} />
    </View>
  );
}

type Props = { quote: BasketQuote; settings: ShopSettings };

/** Shows a delivery's progress to the minimum order, and then to free delivery. */
export function DeliveryProgress({ quote, settings }: Props): ReactNode {
  const threshold = findNextThreshold(quote, settings);
  if (!threshold) return null;

  const { label, targetPence, remainingPence } = threshold;
  return (
    <Card className="gap-2">
      {remainingPence > 0 ? (
        <Text variant="small">
          Add <Text variant="smallStrong">{formatPence(remainingPence)}</Text> more for {label}
        </Text>
      ) : (
        <Text variant="smallStrong" color="success">
          Delivery is on us
        </Text>
      )}
      <ProgressBar fraction={1 - remainingPence / targetPence} />
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3 } });
