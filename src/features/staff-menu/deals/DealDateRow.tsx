import type { DealInput } from "@/domain/menu-editing";
import { useServices } from "@/providers";
import { FieldError, Text } from "@/ui";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { View } from "react-native";

type Props = { control: Control<DealInput>; name: "firstDate" | "lastDate"; label: string };

export function DealDateRow({ control, name, label }: Props): ReactNode {
  const { DatePicker } = useServices().dateTimePickers;
  // The error about the order of the dates belongs to `lastDate`, but either date can correct it.
  const { field, fieldState } = useController({ control, name, rules: { deps: "lastDate" } });
  return (
    <View className="gap-1 py-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="bodyStrong">{label}</Text>
        <DatePicker label={label} value={field.value} onChange={field.onChange} />
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
