import type { MenuItemInput } from "@/domain/menu-editing";
import { FieldError, Stepper, Text } from "@/ui";
import type { ReactNode } from "react";
import { useController, type Control, type FieldPathByValue } from "react-hook-form";
import { View } from "react-native";

type CountPath = FieldPathByValue<MenuItemInput, number>;

type Props = {
  control: Control<MenuItemInput>;
  name: CountPath;
  /** A field whose validity depends on this one. */
  dependentName?: CountPath;
  label: string;
  min: number;
  max: number;
  describeCount(count: number): string;
};

/** A labelled stepper bound to a form value. */
export function CountField({
  control,
  name,
  dependentName,
  label,
  describeCount,
  ...range
}: Props): ReactNode {
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentName } });
  return (
    <View>
      <View className="-mr-1 flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="small" color="muted">
            {describeCount(field.value)}
          </Text>
        </View>
        <Stepper
          label={label.toLowerCase()}
          value={field.value}
          onChange={field.onChange}
          {...range}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
