import { getUserMessage } from "@/domain/api";
import {
  formatShopTime,
  getShopStatus,
  getTimedPauseEnd,
  isOrderingPaused,
} from "@/domain/schedule";
import { useShopQuery, useShopSettings } from "@/features/shop";
import { PauseSheet } from "@/features/staff-settings";
import { useApiMutation } from "@/providers";
import { Badge, Button, IconButton, Notice, showToast, TabHeader } from "@/ui";
import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { useState, type ReactNode } from "react";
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
  const settings = useShopSettings();
  const { width } = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate: setPause, isPending } = useApiMutation("setPause", {
    invalidates: ["getSettings"],
    onError: (error) => showToast(getUserMessage(error)),
  });

  const isPaused = isOrderingPaused(settings, now);
  const pauseEnd = getTimedPauseEnd(settings, now);
  const pauseAction = isPaused
    ? { icon: Play, label: "Resume", onPress: () => setPause({ pause: "resume" }) }
    : { icon: Pause, label: "Pause", onPress: () => setIsSheetOpen(true) };

  return (
    <>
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
            {width >= MIN_LABELLED_BUTTON_WIDTH ? (
              <Button
                {...pauseAction}
                size="compact"
                variant={isPaused ? "primary" : "secondary"}
                isLoading={isPending}
              />
            ) : (
              <IconButton {...pauseAction} disabled={isPending} />
            )}
          </View>
        }
      />
      {isPaused && (
        <Notice
          tone="warning"
          icon={Pause}
          title={`Paused until ${pauseEnd ? formatShopTime(pauseEnd, settings.timezone) : "you resume"}.`}
          message="Customers can still order for later."
          action={{ label: "Change", onPress: () => setIsSheetOpen(true) }}
          className="mx-4 mb-3"
        />
      )}
      {isSheetOpen && <PauseSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
