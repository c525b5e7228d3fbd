import { getShopStatus } from "@/domain/schedule";
import { useShopQuery } from "@/features/shop";
import { PauseButton } from "@/features/staff-settings";
import { Badge, IconButton, TabHeader } from "@/ui";
import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useBoardQuery, useIsPollFailing } from "../../hooks/useBoardQuery";

/** In a narrower window a labelled pause button would wrap onto a second row. */
const MIN_LABELLED_BUTTON_WIDTH = 385;

function BoardStatusBadge({ now }: { now: Date }): ReactNode {
  const settings = useShopQuery().data?.settings;
  const { isPending } = useBoardQuery();
  const isPollFailing = useIsPollFailing();
  if (isPollFailing) return <Badge tone="danger" label="Offline" />;
  if (!settings || isPending) return null;

  const { state } = getShopStatus(settings, now);
  if (state === "closed") return <Badge label="Closed" />;
  if (state === "paused") return <Badge tone="warning" label="Paused" />;
  return <Badge tone="success" label="Live" />;
}

export function BoardHeader({ now }: { now: Date }): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <TabHeader
      title="Orders"
      badge={<BoardStatusBadge now={now} />}
      trailing={
        <View className="flex-row items-center gap-2">
          <IconButton
            icon={History}
            label="Order history"
            onPress={() => router.navigate("/staff/history")}
          />
          <PauseButton isIconOnly={width < MIN_LABELLED_BUTTON_WIDTH} />
        </View>
      }
    />
  );
}
