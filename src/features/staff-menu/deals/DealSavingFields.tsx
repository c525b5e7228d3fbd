import type { DealInput } from "@/domain/menu-editing";
import { FormNumberField, ListCard, ListRow, Section, SegmentedControl, Toggle } from "@/ui";
import type { ReactNode } from "react";
import { useController, useWatch, type Control } from "react-hook-form";
import { View } from "react-native";

const TYPE_SEGMENTS = [
  { value: "percent", label: "% off" },
  { value: "fixed", label: "£ off" },
  { value: "freeDelivery", label: "Free delivery" },
] as const;

const FULFILMENT_SEGMENTS = [
  { value: "any", label: "Any order" },
  { value: "delivery", label: "Delivery" },
  { value: "collection", label: "Collection" },
] as const;

const VALUE_FIELD_PROPS = {
  percent: { label: "Percent off", format: "integer", suffix: "%" },
  fixed: { label: "Amount off", format: "pounds" },
} as const;

type Props = { control: Control<DealInput>; onChangeType(type: DealInput["type"]): void };

export function DealSavingFields({ control, onChangeType }: Props): ReactNode {
  const type = useWatch({ control, name: "type" });
  const { field: fulfilmentField } = useController({ control, name: "fulfilment" });
  const { field: onePerCustomerField } = useController({ control, name: "onePerCustomer" });

  return (
    <>
      <Section title="Saving">
        <SegmentedControl
          label="Kind of saving"
          segments={TYPE_SEGMENTS}
          value={type}
          onChange={onChangeType}
        />
        <View className="mt-1 flex-row gap-3">
          {type !== "freeDelivery" && (
            <FormNumberField
              key={type}
              control={control}
              name="value"
              className="flex-1"
              {...VALUE_FIELD_PROPS[type]}
            />
          )}
          <FormNumberField
            control={control}
            name="minSubtotalPence"
            format="pounds"
            label="Minimum spend"
            selectTextOnFocus
            className="flex-1"
          />
        </View>
      </Section>
      <Section title="Conditions">
        {type !== "freeDelivery" && (
          <SegmentedControl
            label="Applies to"
            segments={FULFILMENT_SEGMENTS}
            value={fulfilmentField.value}
            onChange={fulfilmentField.onChange}
          />
        )}
        <ListCard>
          <ListRow
            title="One use per customer"
            trailing={
              <Toggle
                label="One use per customer"
                isOn={onePerCustomerField.value}
                onChange={onePerCustomerField.onChange}
              />
            }
          />
        </ListCard>
      </Section>
    </>
  );
}
