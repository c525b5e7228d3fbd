import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "./Icon";

type Props = {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress(): void;
  /** Both sizes have a 44-point touch target. */
  size?: "regular" | "compact";
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  size = "regular",
  disabled = false,
}: Props): ReactNode {
  const isCompact = size === "compact";
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center active:opacity-60"
    >
      <View
        className={clsx(
          "items-center justify-center rounded-full border border-border bg-surface",
          isCompact ? "h-[34px] w-[34px]" : "h-11 w-11",
          disabled && "opacity-40",
        )}
      >
        <Icon icon={icon} size={isCompact ? 17 : 20} />
      </View>
    </Pressable>
  );
}
