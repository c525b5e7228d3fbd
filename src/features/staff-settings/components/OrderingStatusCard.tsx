import { formatInlineTime } from "@/domain/board";
import { formatShopTime, getShopStatus, isOrderingPaused } from "@/domain/schedule";
import type { ShopSettings } from "@/domain/settings";
import { useNow } from "@/features/shop";
import { Card, Icon, Text, TONES, type Tone } from "@/ui";
import { clsx } from "clsx";
import Store from "lucide-react-native/icons/store";
import type { ReactNode } from "react";
import { View } from "react-native";
import { describePauseEnd } from "../settingsSummaries";
import { PauseButton } from "./PauseButton";

function describeOrderingStatus(
  settings: ShopSettings,
  now: Date,
): { title: string; detail: string; tone: Tone } {
  const { timezone } = settings;
  if (isOrderingPaused(settings, now)) {
    return { title: "Paused", detail: `Until ${describePauseEnd(settings, now)}`, tone: "warning" };
  }
  const { closesAt, nextOpeningAt } = getShopStatus(settings, now);
  if (closesAt) {
    return {
      title: "Open",
      detail: `Until ${formatShopTime(closesAt, timezone)}`,
      tone: "success",
    };
  }

  const detail = nextOpeningAt
    ? `Until ${formatInlineTime(nextOpeningAt, now, timezone)}`
    : "No hours yet";
  return { title: "Closed", detail, tone: "neutral" };
}

export function OrderingStatusCard({ settings }: { settings: ShopSettings }): ReactNode {
  const now = useNow();
  const { title, detail, tone } = describeOrderingStatus(settings, now);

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
      <PauseButton />
    </Card>
  );
}
