import { Icon, MOTION_DURATION_MS, Text, TextButton, useAnnouncement, type Action } from "@/ui";
import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

type Props = {
  icon: LucideIcon;
  title: string;
  message?: string;
  isCritical?: boolean;
  action?: Action;
  onPress?(): void;
};

export function AlertBanner({
  icon,
  title,
  message,
  isCritical = false,
  action,
  onPress,
}: Props): ReactNode {
  useAnnouncement(message ? `${title}. ${message}` : title);
  const color = isCritical ? "on-brand" : "on-primary";
  const text = (
    <>
      <Text variant="bodyStrong" color={color}>
        {title}
      </Text>
      {message ? (
        <Text variant="small" color={color}>
          {message}
        </Text>
      ) : null}
    </>
  );
  return (
    <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)}>
      <View
        role="alert"
        className={clsx(
          "flex-row items-center gap-3 rounded-button px-3.5",
          isCritical ? "bg-brand-solid" : "bg-primary",
        )}
      >
        <Icon icon={icon} size={22} color={color} />
        {onPress ? (
          <Pressable role="button" onPress={onPress} className="flex-1 py-2.5 active:opacity-70">
            {text}
          </Pressable>
        ) : (
          <View className="flex-1 py-2.5">{text}</View>
        )}
        {action && <TextButton {...action} color={color} />}
      </View>
    </Animated.View>
  );
}
