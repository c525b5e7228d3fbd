import { countGroupSelections, type MenuIndex, type OptionGroup } from "@/domain/menu";
import { useDeclaredAllergies } from "@/features/allergies";
import { Badge, ChoiceRow, Section, Text } from "@/ui";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { describeOption } from "./describeOption";

export type GroupPickerProps = {
  group: OptionGroup;
  menuIndex: MenuIndex;
  /** The selected options of all the item's groups. */
  optionIds: string[];
  onChange(optionIds: string[]): void;
};

function GroupRequirement({
  group: { minSelect, maxSelect },
  selectionCount,
}: {
  group: OptionGroup;
  selectionCount: number;
}): ReactNode {
  if (minSelect === 0) {
    return (
      <Text variant="small" color="muted">
        {maxSelect === 1 ? "Optional" : `Choose up to ${maxSelect}`}
      </Text>
    );
  }
  const range = minSelect === maxSelect ? minSelect : `${minSelect} to ${maxSelect}`;
  const label = maxSelect === 1 ? "Required" : `Choose ${range}`;
  return selectionCount >= minSelect ? (
    <Badge tone="success" icon={Check} label={label} />
  ) : (
    <Badge tone="danger" label={label} />
  );
}

export function OptionGroupPicker({
  group,
  menuIndex,
  optionIds,
  onChange,
}: GroupPickerProps): ReactNode {
  const allergies = useDeclaredAllergies();
  const selectionCount = countGroupSelections(group, optionIds);
  const isSingleChoice = group.maxSelect === 1;
  const role = isSingleChoice && group.minSelect === 1 ? "radio" : "checkbox";
  const isFull = !isSingleChoice && selectionCount >= group.maxSelect;

  function toggleOption(optionId: string): void {
    if (role === "checkbox" && optionIds.includes(optionId)) {
      onChange(optionIds.filter((id) => id !== optionId));
      return;
    }
    const otherGroupsOptionIds = optionIds.filter(
      (id) => !group.options.some((option) => option.id === id),
    );
    onChange([...(isSingleChoice ? otherGroupsOptionIds : optionIds), optionId]);
  }

  return (
    <Section
      title={group.name}
      trailing={<GroupRequirement group={group} selectionCount={selectionCount} />}
    >
      {group.options.map((option) => {
        const isChecked = optionIds.includes(option.id);
        const { name, isAvailable, surcharge, description, descriptionColor } = describeOption(
          option,
          menuIndex,
          allergies,
        );
        return (
          <ChoiceRow
            key={option.id}
            role={role}
            label={name}
            description={description}
            descriptionColor={descriptionColor}
            detail={surcharge}
            isChecked={isChecked}
            disabled={!isAvailable || (isFull && !isChecked)}
            onPress={() => toggleOption(option.id)}
          />
        );
      })}
    </Section>
  );
}
