import type { Order } from "@/domain/orders";
import { formatItemCountAndAmount } from "@/domain/receipts";
import { formatItemNames } from "@/domain/reorder";
import { Card, Text } from "@/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { usePastOrdersQuery } from "../hooks/useOrderLists";
import { useReorderPlan } from "../hooks/useReorder";
import { OrderPhoto } from "./OrderPhoto";
import { ReorderAllergyBadge } from "./ReorderAllergyBadge";
import { ReorderButton } from "./ReorderButton";

function ReorderOffer({ order }: { order: Order }): ReactNode {
  const plan = useReorderPlan(order);
  if (!plan || plan.lines.length === 0) return null;
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center gap-3">
        <OrderPhoto lines={plan.lines} />
        {/* The text takes the spare width, so the button grows only when it wraps to its own row. */}
        <View className="shrink grow-[100] basis-28">
          <Text role="heading" variant="subheading">
            Order again
          </Text>
          <Text variant="small" color="muted" numberOfLines={2}>
            {formatItemNames(plan.lines)}
          </Text>
          <Text variant="smallStrong">
            {formatItemCountAndAmount(plan.lines, plan.subtotalPence)}
          </Text>
        </View>
        <ReorderButton order={order} size="compact" className="grow" />
      </View>
      <ReorderAllergyBadge order={order} />
    </Card>
  );
}

/** Offers the last completed order at today's prices. Renders nothing when there is none to offer. */
export function ReorderCard(): ReactNode {
  const order = usePastOrdersQuery().data?.find(({ status }) => status === "completed");
  return order ? <ReorderOffer order={order} /> : null;
}
