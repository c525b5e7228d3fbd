import type { SalesReport } from "@/domain/reports";
import { Text } from "@/ui";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { describeBucket, formatBucketStart } from "../reportLabels";

const MAX_BAR_HEIGHT = 124;
const MIN_BAR_HEIGHT = 3;
/** With more bars, only those at the ends and the exact centre are labelled. */
const MAX_LABELLED_BAR_COUNT = 7;
const AXIS_MAX_FONT_SCALE = 1.2;

export function SalesChart({ report }: { report: SalesReport }): ReactNode {
  const { buckets } = report;
  const maxRevenuePence = Math.max(1, ...buckets.map(({ revenuePence }) => revenuePence));
  const isDense = buckets.length > MAX_LABELLED_BAR_COUNT;
  const lastIndex = buckets.length - 1;
  const labelledBuckets = buckets.filter(
    (_, index) => !isDense || [0, lastIndex / 2, lastIndex].includes(index),
  );

  return (
    <View className="gap-1.5">
      <View className={clsx("flex-row", isDense ? "gap-[3px]" : "gap-2")}>
        {buckets.map((bucket, index) => (
          <View
            key={index}
            accessible
            role="img"
            aria-label={describeBucket(report, bucket)}
            className="flex-1 justify-end"
            style={{ height: MAX_BAR_HEIGHT }}
          >
            <View
              className={clsx(
                isDense ? "rounded" : "rounded-lg",
                bucket.isCurrent ? "bg-brand" : "bg-outline opacity-50",
              )}
              style={{
                height: Math.max(
                  MIN_BAR_HEIGHT,
                  (bucket.revenuePence / maxRevenuePence) * MAX_BAR_HEIGHT,
                ),
              }}
            />
          </View>
        ))}
      </View>
      <View aria-hidden className={clsx("flex-row justify-between", !isDense && "-mx-1")}>
        {labelledBuckets.map((bucket, index) => (
          <Text
            key={index}
            variant={bucket.isCurrent ? "captionStrong" : "caption"}
            color={bucket.isCurrent ? "foreground" : "muted"}
            maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}
            numberOfLines={1}
            className={isDense ? undefined : "flex-1 text-center"}
          >
            {formatBucketStart(report, bucket, isDense ? "D MMM" : "ddd")}
          </Text>
        ))}
      </View>
    </View>
  );
}
