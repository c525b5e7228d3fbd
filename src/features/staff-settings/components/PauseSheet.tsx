import { addMinutes, formatShopTime, getTimedPauseEnd, isOrderingPaused } from "@/domain/schedule";
import { PAUSE_DURATIONS_MINUTES, type Pause } from "@/domain/settings";
import { useNow, useShopSettings } from "@/features/shop";
import { useApiMutation } from "@/providers";
import { Button, ChoiceRow, ErrorNotice, Notice, Sheet, Text } from "@/ui";
import PauseIcon from "lucide-react-native/icons/pause";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

/** Pauses new ASAP orders, or changes or ends the pause in force. */
export function PauseSheet({ onClose }: { onClose(): void }): ReactNode {
  const settings = useShopSettings();
  const now = useNow();
  const [selectedPause, setSelectedPause] = useState<Pause>(
    settings.paused ? "until_resumed" : PAUSE_DURATIONS_MINUTES[0],
  );
  const { mutate, isPending, variables, error } = useApiMutation("setPause", {
    invalidates: ["getSettings"],
  });

  const isPaused = isOrderingPaused(settings, now);
  const pauseEnd = getTimedPauseEnd(settings, now);
  const isResuming = isPending && variables.pause === "resume";
  const isPausing = isPending && !isResuming;
  const submitPause = (pause: Pause): void => mutate({ pause }, { onSuccess: onClose });

  return (
    <Sheet title={isPaused ? "Orders are paused" : "Pause new orders"} onClose={onClose}>
      {isPaused ? (
        <Notice
          tone="warning"
          icon={PauseIcon}
          message={
            pauseEnd
              ? `New orders start again at ${formatShopTime(pauseEnd, settings.timezone)}.`
              : "New orders stay paused until you resume them."
          }
        />
      ) : (
        <Text color="muted">
          Orders you already have carry on, and customers can still order for later.
        </Text>
      )}
      <View role="radiogroup" aria-label="Length of the pause" className="gap-2">
        {PAUSE_DURATIONS_MINUTES.map((minuteCount) => (
          <ChoiceRow
            key={minuteCount}
            role="radio"
            label={`${minuteCount} minutes`}
            detail={`until ${formatShopTime(addMinutes(now, minuteCount), settings.timezone)}`}
            isChecked={selectedPause === minuteCount}
            onPress={() => setSelectedPause(minuteCount)}
          />
        ))}
        <ChoiceRow
          role="radio"
          label="Until I resume"
          isChecked={selectedPause === "until_resumed"}
          onPress={() => setSelectedPause("until_resumed")}
        />
      </View>
      <ErrorNotice error={error} />
      <View className="gap-2">
        <Button
          label={isPaused ? "Change pause" : "Pause orders"}
          variant={isPaused ? "secondary" : "primary"}
          isLoading={isPausing}
          disabled={isResuming}
          onPress={() => submitPause(selectedPause)}
        />
        {isPaused && (
          <Button
            label="Resume orders"
            isLoading={isResuming}
            disabled={isPausing}
            onPress={() => submitPause("resume")}
          />
        )}
      </View>
    </Sheet>
  );
}
