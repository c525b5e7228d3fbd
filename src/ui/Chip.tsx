import { clsx } from "clsx";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { Pressable, View, type ViewProps } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";

type Props = Pick<ViewProps, "onLayout" | "aria-label"> & {
  label: string;
  onPress(): void;
  /** `radio` for one of several, `checkbox` for any of several, `button` for an action. */
  role?: "button" | "radio" | "checkbox";
  isSelected?: boolean;
  disabled?: boolean;
};

/** A checkbox's tick replaces padding, so that selecting a chip does not reflow its group. */
function getPaddingClass(role: Props["role"], isSelected: boolean): string {
  if (role !== "checkbox") return "px-4";
  return isSelected ? "px-2.5" : "px-5";
}

export function Chip({
  label,
  onPress,
  role = "button",
  isSelected = false,
  disabled = false,
  ...props
}: Props): ReactNode {
  return (
    <Pressable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      className="py-0.5 active:opacity-70"
      {...props}
    >
      <View
        className={clsx(
          "min-h-10 flex-row items-center justify-center gap-1.5 rounded-full border py-1",
          getPaddingClass(role, isSelected),
          isSelected ? "border-primary bg-primary" : "border-border bg-surface",
          disabled && "opacity-40",
        )}
      >
        {role === "checkbox" && isSelected && <Icon icon={Check} size={14} color="on-primary" />}
        <Text
          variant="smallStrong"
          color={isSelected ? "on-primary" : "foreground"}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** Lays chips out in rows that wrap. */
export function ChipGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2 gap-y-1">
      {children}
    </View>
  );
}
