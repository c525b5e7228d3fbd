import {
  formatRelativeTime,
  formatShopTime,
  getShopStatus,
  getTimedPauseEnd,
  isOrderingPaused,
} from "@/domain/schedule";
import type { ShopSettings } from "@/domain/settings";
import { useNow } from "@/features/shop";
import { Button, Card, Icon, Text, TONES, type Tone } from "@/ui";
import { clsx } from "clsx";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Store from "lucide-react-native/icons/store";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { PauseSheet } from "./PauseSheet";

function describeOrderingStatus(
  settings: ShopSettings,
  now: Date,
): { title: string; detail: string; tone: Tone } {
  const { timezone } = settings;
  if (isOrderingPaused(settings, now)) {
    const pauseEnd = getTimedPauseEnd(settings, now);
    return {
      title: "Paused",
      detail: `Until ${pauseEnd ? formatShopTime(pauseEnd, timezone) : "you resume"}`,
      tone: "warning",
    };
  }
  const { closesAt, nextOpeningAt } = getShopStatus(settings, now);
  if (closesAt)
    return {
      title: "Open",
      detail: `Until ${formatShopTime(closesAt, timezone)}`,
      tone: "success",
    };

  const detail = nextOpeningAt
    ? `Until ${formatRelativeTime(nextOpeningAt, now, timezone).replace("Tomorrow", "tomorrow")}`
    : "No hours yet";
  return { title: "Closed", detail, tone: "neutral" };
}

export function OrderingStatusCard({ settings }: { settings: ShopSettings }): ReactNode {
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title, detail, tone } = describeOrderingStatus(settings, now);
  const isPaused = isOrderingPaused(settings, now);

  return (
    <Card className="flex-row flex-wrap items-center gap-3">
      <View
        className={clsx(
          "h-11 w-11 items-center justify-center rounded-full",
          TONES[tone].backgroundClass,
        )}
      >
        <Icon icon={Store} size={22} color={TONES[tone].color} />
      </View>
      <View className="min-w-16 flex-1">
        <Text variant="subheading">{title}</Text>
        <Text variant="small" color="muted">
          {detail}
        </Text>
      </View>
      <Button
        variant="secondary"
        size="compact"
        icon={isPaused ? Play : Pause}
        label={isPaused ? "Resume" : "Pause"}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PauseSheet onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
