import { clsx } from "clsx";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

const PULSE_DURATION_MS = 800;

/** Pulses its `SkeletonBlock` children, which take the shape of the content being loaded. */
export function Skeleton({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactNode {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View style={pulseStyle}>
      <View accessible role="progressbar" aria-label="Loading" className={className}>
        {children}
      </View>
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={clsx("rounded-field bg-fill", className)} />;
}

/** The skeleton of a screen that is a column of cards. */
export function CardListSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3 px-4 pt-1">
      <SkeletonBlock className="h-36" />
      <SkeletonBlock className="h-36" />
      <SkeletonBlock className="h-20" />
    </Skeleton>
  );
}
