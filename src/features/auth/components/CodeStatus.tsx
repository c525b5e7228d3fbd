import { Text, TextButton, useColors } from "@/ui";
import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

type Props = {
  isVerifying: boolean;
  isResending: boolean;
  remainingSeconds: number;
  onResend(): void;
};

function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, "0")}`;
}

/** The line under the code boxes: a request in progress, the countdown or the resend button. */
export function CodeStatus({
  isVerifying,
  isResending,
  remainingSeconds,
  onResend,
}: Props): ReactNode {
  const colors = useColors();
  if (isVerifying || isResending) {
    return (
      <View role="status" className="flex-row items-center gap-2">
        <ActivityIndicator aria-hidden color={colors.muted} />
        <Text variant="small" color="muted">
          {isVerifying ? "Checking your code…" : "Sending a new code…"}
        </Text>
      </View>
    );
  }
  if (remainingSeconds === 0) return <TextButton label="Send a new code" onPress={onResend} />;
  return (
    <Text variant="small" color="muted">
      Send a new code in {formatCountdown(remainingSeconds)}
    </Text>
  );
}
