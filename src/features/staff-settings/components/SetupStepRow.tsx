import { Icon, Text } from "@/ui";
import { clsx } from "clsx";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

const MARKER_CLASSES = {
  complete: "bg-success-solid",
  current: "bg-brand-solid",
  pending: "bg-fill",
};

export type SetupStepState = keyof typeof MARKER_CLASSES;

type Props = {
  stepNumber: number;
  title: string;
  description: string;
  state: SetupStepState;
  onPress(): void;
};

export function SetupStepRow({ stepNumber, title, description, state, onPress }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${state === "complete" ? "done" : "to do"}. ${description}`}
      onPress={() => onPress()}
      className={clsx(
        "flex-row items-center gap-3 rounded-card border p-4 active:opacity-70",
        state === "current" ? "border-brand bg-brand-tint" : "border-border bg-surface",
      )}
    >
      <View
        className={clsx(
          "min-h-8 min-w-8 items-center justify-center rounded-full",
          MARKER_CLASSES[state],
        )}
      >
        {state === "complete" ? (
          <Icon icon={Check} size={18} color="on-brand" strokeWidth={3} />
        ) : (
          <Text variant="bodyStrong" color={state === "current" ? "on-brand" : "muted"}>
            {stepNumber}
          </Text>
        )}
      </View>
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small" color="muted">
          {description}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="muted" />
    </Pressable>
  );
}
