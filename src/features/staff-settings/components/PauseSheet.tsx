import { addMinutes, formatShopTime } from "@/domain/schedule";
import { PAUSE_DURATIONS_MINUTES, type Pause } from "@/domain/settings";
import { useNow, useShopSettings } from "@/features/shop";
import { useApiMutation } from "@/providers";
import { Button, ChoiceRow, ErrorNotice, Sheet, Text } from "@/ui";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

/** Pauses new ASAP orders, or replaces the pause in force. */
export function PauseSheet({ onClose }: { onClose(): void }): ReactNode {
  const settings = useShopSettings();
  const now = useNow();
  const [selectedPause, setSelectedPause] = useState<Pause>(
    settings.paused ? "until_resumed" : PAUSE_DURATIONS_MINUTES[0],
  );
  const { mutate, isPending, error } = useApiMutation("setPause", {
    invalidates: ["getSettings"],
  });

  return (
    <Sheet title="Pause new orders" onClose={onClose}>
      <Text color="muted">
        Orders you already have carry on, and customers can still order for later.
      </Text>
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
      <Button
        label="Pause orders"
        isLoading={isPending}
        onPress={() => mutate({ pause: selectedPause }, { onSuccess: onClose })}
      />
    </Sheet>
  );
}
