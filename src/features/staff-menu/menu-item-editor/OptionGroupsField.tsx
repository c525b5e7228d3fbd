import { LIMITS } from "@/domain/limits";
import type { MenuItemInput } from "@/domain/menu-editing";
import { Section, Text } from "@/ui";
import type { ReactNode } from "react";
import { useFieldArray, type Control } from "react-hook-form";
import { AppendButton } from "./AppendButton";
import { createOptionGroupInput } from "./defaultInputs";
import { OptionGroupCard } from "./OptionGroupCard";

type Props = { control: Control<MenuItemInput>; isPlatter: boolean };

export function OptionGroupsField({ control, isPlatter }: Props): ReactNode {
  const { fields, append, move, remove } = useFieldArray({ control, name: "optionGroups" });
  return (
    <Section title="Options">
      {fields.length === 0 && (
        <Text variant="small" color="muted">
          Let customers choose a size, a sauce or extras.
        </Text>
      )}
      {fields.map(({ id }, index) => (
        <OptionGroupCard
          key={id}
          control={control}
          index={index}
          siblingCount={fields.length}
          onMove={move}
          onRemove={() => remove(index)}
        />
      ))}
      <AppendButton
        label="Add option group"
        count={isPlatter ? fields.length + 1 : fields.length}
        maxCount={LIMITS.optionGroupsPerItem}
        onPress={() =>
          append(createOptionGroupInput(), { focusName: `optionGroups.${fields.length}.name` })
        }
      />
    </Section>
  );
}
