import { formatChangesTitle } from "@/domain/checkout";
import type { QuoteChange } from "@/domain/pricing";
import { Button, Icon, Text, useAnnouncement } from "@/ui";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { QuoteReview } from "../hooks/useQuoteReview";

function ChangeRow({ change: { type, label, before, after } }: { change: QuoteChange }): ReactNode {
  if (type === "allergens") {
    return (
      <View>
        <Text variant="small">
          {label} · <Text variant="smallStrong">{after}</Text>
        </Text>
        <Text variant="small" color="muted">{`Was: ${before.toLowerCase()}`}</Text>
      </View>
    );
  }
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} was ${before}, now ${after}`}
      className="flex-row gap-2"
    >
      <Text variant="small" className="flex-1">
        {label}
      </Text>
      <Text variant="small" color="muted" className="line-through">
        {before}
      </Text>
      <Text variant="smallStrong">{after}</Text>
    </View>
  );
}

/** Renders nothing when there is no change to review. */
export function QuoteChangesCard({
  review: { changes, acceptChanges },
}: {
  review: QuoteReview;
}): ReactNode {
  const title = changes.length > 0 ? formatChangesTitle(changes) : undefined;
  useAnnouncement(title);
  if (!title) return null;
  return (
    <View className="gap-3 rounded-card bg-warning-tint p-4">
      <View className="flex-row items-center gap-2">
        <Icon icon={TriangleAlert} color="warning" />
        <Text role="heading" variant="subheading" color="warning" className="flex-1">
          {title}
        </Text>
      </View>
      <View className="gap-1.5">
        {changes.map((change, index) => (
          <ChangeRow key={index} change={change} />
        ))}
      </View>
      <Button size="compact" label="Accept changes" onPress={acceptChanges} />
    </View>
  );
}
