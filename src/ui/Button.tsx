import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator, Pressable } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { useColors } from "./theme";

const VARIANTS = {
  primary: { surfaceClass: "bg-primary", color: "on-primary" },
  secondary: { surfaceClass: "border border-outline bg-surface", color: "foreground" },
  danger: { surfaceClass: "border border-outline bg-surface", color: "brand" },
  dangerSolid: { surfaceClass: "bg-brand-solid", color: "on-brand" },
} as const;

const DISABLED_VARIANT = { surfaceClass: "bg-border", color: "muted" } as const;

const SIZE_CLASSES = {
  regular: "min-h-[54px] rounded-button px-5",
  compact: "min-h-11 rounded-full px-4",
};

type Props = {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASSES;
  icon?: LucideIcon;
  /** Text at the trailing edge, such as a price. */
  detail?: string;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  "aria-label"?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  detail,
  disabled = false,
  isLoading = false,
  "aria-label": accessibleName,
  className,
}: Props): ReactNode {
  const colors = useColors();
  const { surfaceClass, color } = disabled ? DISABLED_VARIANT : VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        "flex-row items-center justify-center gap-2 py-2 active:opacity-70",
        SIZE_CLASSES[size],
        surfaceClass,
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} size={18} color={color} />}
      <Text
        variant="bodyStrong"
        color={color}
        className={clsx("shrink", detail ? "mr-auto" : "text-center")}
      >
        {label}
      </Text>
      {detail ? (
        <Text variant="bodyStrong" color={color}>
          {detail}
        </Text>
      ) : null}
    </Pressable>
  );
}
