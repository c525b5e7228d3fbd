import { calculateReadyAt, formatInlineTime, readyTimeFormSchema } from "@/domain/board";
import { getEarliestReadyAt, type Order } from "@/domain/orders";
import { addMinutes, formatShopTime } from "@/domain/schedule";
import { useNow, useShopSettings } from "@/features/shop";
import { Chip, ChipGroup, FormNumberField, Section, Text } from "@/ui";
import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import type { ReadyTimeForm } from "../../hooks/useReadyTimeForm";

type Props = { title: string; order: Order; form: ReadyTimeForm; presetMinutes: number[] };

export function ReadyTimePicker({
  title,
  order,
  form: { control, baseTime },
  presetMinutes,
}: Props): ReactNode {
  const now = useNow();
  const { timezone } = useShopSettings();
  const { value: offsetMinutes, onChange } = useController({
    control,
    name: "offsetMinutes",
  }).field;
  const [isCustom, setIsCustom] = useState(false);

  function formatPreset(minuteCount: number): string {
    if (baseTime === null) return `${minuteCount} min`;
    return minuteCount === 0 ? "On time" : `+${minuteCount} min`;
  }

  function describeSelection(): string {
    if (!readyTimeFormSchema.safeParse({ offsetMinutes }).success) return "";
    const readyAt = calculateReadyAt(baseTime, offsetMinutes, getEarliestReadyAt(order, now));
    const readyText = `Ready ${formatInlineTime(readyAt, now, timezone)}`;
    if (order.fulfilment === "collection") return readyText;

    const arrivalTime = formatShopTime(addMinutes(readyAt, order.deliveryMinutes), timezone);
    if (order.status === "out_for_delivery") return `Arrives ${arrivalTime}`;
    return `${readyText} · arrives ${arrivalTime}`;
  }

  function selectPreset(minuteCount: number): void {
    setIsCustom(false);
    onChange(minuteCount);
  }

  return (
    <Section
      title={title}
      trailing={
        <Text variant="small" color="muted" aria-live="polite">
          {describeSelection()}
        </Text>
      }
    >
      <ChipGroup label={title}>
        {presetMinutes.map((minuteCount) => (
          <Chip
            key={minuteCount}
            role="radio"
            label={formatPreset(minuteCount)}
            isSelected={!isCustom && minuteCount === offsetMinutes}
            onPress={() => selectPreset(minuteCount)}
          />
        ))}
        <Chip role="radio" label="Other" isSelected={isCustom} onPress={() => setIsCustom(true)} />
      </ChipGroup>
      {isCustom && (
        <FormNumberField
          control={control}
          name="offsetMinutes"
          format="integer"
          label={baseTime === null ? "Minutes from now" : "Extra minutes"}
          suffix="min"
          autoFocus
          selectTextOnFocus
        />
      )}
    </Section>
  );
}
