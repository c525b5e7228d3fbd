import { clsx } from "clsx";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import type { ColorToken } from "./theme";

type IndicatorProps = { role: "radio" | "checkbox"; isChecked: boolean };

function ChoiceIndicator({ role, isChecked }: IndicatorProps): ReactNode {
  return (
    <View
      className={clsx(
        "h-[22px] w-[22px] items-center justify-center border",
        role === "radio" ? "rounded-full" : "rounded-[7px]",
        isChecked ? "border-brand-solid bg-brand-solid" : "border-outline bg-surface",
      )}
    >
      {isChecked && <Icon icon={Check} size={14} color="on-brand" strokeWidth={3} />}
    </View>
  );
}

type ChoiceRowProps = IndicatorProps & {
  label: string;
  description?: string;
  descriptionColor?: ColorToken;
  /** Text at the trailing edge, such as a price. */
  detail?: string;
  disabled?: boolean;
  onPress(): void;
};

/** A bordered radio button or checkbox that fills the row. */
export function ChoiceRow({
  role,
  isChecked,
  label,
  description,
  descriptionColor = "muted",
  detail,
  disabled = false,
  onPress,
}: ChoiceRowProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        "min-h-[50px] flex-row items-center gap-3 rounded-field border px-3.5 py-2 active:opacity-70",
        isChecked ? "border-brand bg-brand-tint" : "border-border bg-surface",
        disabled && "opacity-50",
      )}
    >
      <ChoiceIndicator role={role} isChecked={isChecked} />
      <View className="flex-1">
        <Text>{label}</Text>
        {description ? (
          <Text variant="small" color={descriptionColor}>
            {description}
          </Text>
        ) : null}
      </View>
      {detail ? <Text color="muted">{detail}</Text> : null}
    </Pressable>
  );
}

type CheckboxProps = {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  color?: ColorToken;
};

export function Checkbox({ label, isChecked, onChange, color }: CheckboxProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-70"
    >
      <ChoiceIndicator role="checkbox" isChecked={isChecked} />
      <Text variant="small" color={color} className="flex-1">
        {label}
      </Text>
    </Pressable>
  );
}
