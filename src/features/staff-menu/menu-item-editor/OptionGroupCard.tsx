import { LIMITS } from "@/domain/limits";
import type { MenuItemInput } from "@/domain/menu-editing";
import { Card, ConfirmationSheet, Divider, FormTextField, IconButton, Text } from "@/ui";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";
import { useFieldArray, useWatch, type Control } from "react-hook-form";
import { View } from "react-native";
import { MoveButtons, type MoveProps } from "../components/MoveButtons";
import { AppendButton } from "./AppendButton";
import { CountField } from "./CountField";
import { createOptionInput } from "./defaultInputs";
import { OptionFields } from "./OptionFields";

type Props = MoveProps & { control: Control<MenuItemInput>; onRemove(): void };

export function OptionGroupCard({ control, onRemove, ...moveProps }: Props): ReactNode {
  const { index: groupIndex, siblingCount } = moveProps;
  const path = `optionGroups.${groupIndex}` as const;
  const { fields, append, move, remove } = useFieldArray({ control, name: `${path}.options` });
  const numberedLabel = `Group ${groupIndex + 1}`;
  const label = useWatch({ control, name: `${path}.name` }) || numberedLabel;
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  return (
    <Card role="group" aria-label={`Option group ${groupIndex + 1}`} className="gap-3">
      <View className="-my-2 -mr-1 flex-row items-center">
        <Text variant="bodyStrong" color="muted" className="flex-1">
          {numberedLabel}
        </Text>
        {siblingCount > 1 && <MoveButtons label={label} {...moveProps} />}
        <IconButton
          icon={Trash}
          label={`Remove ${label}`}
          size="compact"
          onPress={() => setIsConfirmingRemoval(true)}
        />
      </View>
      <FormTextField
        control={control}
        name={`${path}.name`}
        label="Group name"
        placeholder="Such as Size or Extras"
      />
      <CountField
        control={control}
        name={`${path}.minSelect`}
        label="Minimum"
        min={0}
        max={fields.length}
        describeCount={(count) => (count === 0 ? "Optional" : "Required")}
      />
      <CountField
        control={control}
        name={`${path}.maxSelect`}
        dependentName={`${path}.minSelect`}
        label="Maximum"
        min={1}
        max={LIMITS.optionsPerGroup}
        describeCount={(count) => (count === 1 ? "One choice" : `Up to ${count} choices`)}
      />
      <Divider />
      {fields.map(({ id }, index) => (
        <OptionFields
          key={id}
          control={control}
          groupIndex={groupIndex}
          index={index}
          siblingCount={fields.length}
          onMove={move}
          onRemove={() => remove(index)}
        />
      ))}
      <AppendButton
        label="Add option"
        count={fields.length}
        maxCount={LIMITS.optionsPerGroup}
        onPress={() =>
          append(createOptionInput(), { focusName: `${path}.options.${fields.length}.name` })
        }
      />
      {isConfirmingRemoval && (
        <ConfirmationSheet
          title={`Remove ${label}?`}
          message="Its options go with it when you save the dish."
          confirmLabel="Remove group"
          cancelLabel="Keep it"
          onConfirm={onRemove}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Card>
  );
}
