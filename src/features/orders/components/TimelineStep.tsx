import { Icon, MOTION_DURATION_MS, Text, useColors } from "@/ui";
import { clsx } from "clsx";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming, ZoomIn } from "react-native-reanimated";

const STEP_STATES = {
  complete: { markerClass: "bg-primary", spokenState: "done" },
  current: { markerClass: "border-[6px] border-brand", spokenState: "now" },
  upcoming: { markerClass: "border-2 border-border", spokenState: "still to come" },
  terminated: { markerClass: "bg-brand-solid", spokenState: "ended" },
};
export type StepState = keyof typeof STEP_STATES;

function Marker({ state }: { state: StepState }): ReactNode {
  return (
    <Animated.View key={state} entering={ZoomIn.duration(MOTION_DURATION_MS)}>
      <View
        className={clsx(
          "h-[22px] w-[22px] items-center justify-center rounded-full",
          STEP_STATES[state].markerClass,
        )}
      >
        {state === "complete" && <Icon icon={Check} size={13} strokeWidth={3} color="on-primary" />}
        {state === "terminated" && <Icon icon={X} size={13} strokeWidth={3} color="on-brand" />}
      </View>
    </Animated.View>
  );
}

function Connector({ isFilled }: { isFilled: boolean }): ReactNode {
  const { primary } = useColors();
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: withTiming(isFilled ? 1 : 0, { duration: MOTION_DURATION_MS }) }],
  }));
  return (
    <View className="w-0.5 flex-1 bg-border">
      <Animated.View
        style={[{ flex: 1, backgroundColor: primary, transformOrigin: "top" }, fillStyle]}
      />
    </View>
  );
}

type Props = { label: string; time: string | undefined; state: StepState; isLast: boolean };

export function TimelineStep({ label, time, state, isLast }: Props): ReactNode {
  const isEmphasised = state === "current" || state === "terminated";
  return (
    <View
      accessible
      role="listitem"
      aria-label={[label, STEP_STATES[state].spokenState, time].filter(Boolean).join(", ")}
      className="flex-row gap-3"
    >
      <View className="items-center">
        <Marker state={state} />
        {!isLast && <Connector isFilled={state === "complete"} />}
      </View>
      <Text
        variant={isEmphasised ? "bodyStrong" : "body"}
        color={state === "upcoming" ? "muted" : "foreground"}
        className={clsx("flex-1", !isLast && "pb-[18px]")}
      >
        {label}
      </Text>
      <Text variant="small" color="muted">
        {time}
      </Text>
    </View>
  );
}
