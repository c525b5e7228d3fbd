import { SETUP_STEPS } from "@/domain/settings";
import { Text } from "@/ui";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

export function SetupProgress({ remainingCount }: { remainingCount: number }): ReactNode {
  const completedCount = SETUP_STEPS.length - remainingCount;
  return (
    <View className="flex-row items-center gap-3">
      <View aria-hidden className="flex-1 flex-row gap-1">
        {SETUP_STEPS.map((step, index) => (
          <View
            key={step}
            className={clsx(
              "h-1.5 flex-1 rounded-full",
              index < completedCount ? "bg-brand" : "bg-border",
            )}
          />
        ))}
      </View>
      <Text
        variant="smallStrong"
        color="muted"
      >{`${completedCount} of ${SETUP_STEPS.length} done`}</Text>
    </View>
  );
}
