import type { Order } from "@/domain/orders";
import { describeProgress } from "@/domain/receipts";
import { Text, useAnnouncement } from "@/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTrackingHeadline } from "../hooks/useTrackingHeadline";
import { ProgressSegments } from "./ProgressSegments";

/** Heads the tracking screen of an order that is in progress or completed. */
export function EtaCard({ order }: { order: Order }): ReactNode {
  const { label, figure } = useTrackingHeadline(order);
  const progress = describeProgress(order);
  useAnnouncement(`${progress}. ${label} ${figure}.`);
  return (
    <View accessible className="gap-4 rounded-card bg-brand-solid p-5">
      <View>
        <Text color="on-brand">{label}</Text>
        <Text variant="figure" color="on-brand">
          {figure}
        </Text>
        <Text variant="bodyStrong" color="on-brand">
          {progress}
        </Text>
      </View>
      <ProgressSegments order={order} />
    </View>
  );
}
