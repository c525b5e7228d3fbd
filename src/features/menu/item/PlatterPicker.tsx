import { findLinkedItem, type Option } from "@/domain/menu";
import { formatCount } from "@/domain/text";
import { useDeclaredAllergies } from "@/features/allergies";
import { Badge, IconButton, Section, Stepper, Text } from "@/ui";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { View } from "react-native";
import { MenuItemPhoto } from "../components/MenuItemPhoto";
import { describeOption } from "./describeOption";
import type { GroupPickerProps } from "./OptionGroupPicker";

function PlatterSlots({
  group,
  menuIndex,
  optionIds,
}: Omit<GroupPickerProps, "onChange">): ReactNode {
  const slots = Array.from({ length: group.maxSelect }, (_, index) =>
    group.options.find(({ id }) => id === optionIds[index]),
  );
  return (
    <View aria-hidden className="-mx-1.5 flex-row flex-wrap">
      {slots.map((option, index) => (
        <View key={index} className="aspect-square w-1/4 max-w-28 p-1.5">
          {option ? (
            <MenuItemPhoto
              photoUrl={findLinkedItem(option, menuIndex)?.photoUrl}
              className="flex-1 rounded-photo"
            />
          ) : (
            <View className="flex-1 items-center justify-center rounded-photo border border-dashed border-outline">
              <Text variant="subheading" color="muted">
                {index + 1}
              </Text>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

/** A platter has one group, so `optionIds` lists its slots in the order that they were filled. */
export function PlatterPicker({
  group,
  menuIndex,
  optionIds,
  onChange,
}: GroupPickerProps): ReactNode {
  const allergies = useDeclaredAllergies();
  const emptySlotCount = Math.max(0, group.maxSelect - optionIds.length);

  function renderOption(option: Option): ReactNode {
    const { name, isAvailable, surcharge, description, descriptionColor } = describeOption(
      option,
      menuIndex,
      allergies,
    );
    const count = optionIds.filter((id) => id === option.id).length;
    const fillSlot = (): void => onChange([...optionIds, option.id]);
    const emptySlot = (): void =>
      onChange(optionIds.filter((_, index) => index !== optionIds.lastIndexOf(option.id)));
    return (
      <View key={option.id} className="flex-row items-center gap-3 py-0.5">
        <MenuItemPhoto
          photoUrl={findLinkedItem(option, menuIndex)?.photoUrl}
          isDimmed={!isAvailable}
          className="h-12 w-12 rounded-field"
        />
        <View className="flex-1">
          <Text variant="bodyStrong" color={isAvailable ? "foreground" : "muted"}>
            {name}
          </Text>
          <Text variant="small" color={descriptionColor}>
            {[surcharge, description].filter(Boolean).join(" · ")}
          </Text>
        </View>
        <View className="-mr-1">
          {count > 0 ? (
            <Stepper
              label={name}
              value={count}
              min={0}
              max={count + emptySlotCount}
              onChange={(newCount) => (newCount > count ? fillSlot() : emptySlot())}
            />
          ) : (
            <IconButton
              icon={Plus}
              size="compact"
              label={`Choose ${name}`}
              disabled={!isAvailable || emptySlotCount === 0}
              onPress={fillSlot}
            />
          )}
        </View>
      </View>
    );
  }

  const progress =
    emptySlotCount > 0 ? (
      <Badge tone="danger" label={`${emptySlotCount} more to choose`} />
    ) : (
      <Badge tone="success" icon={Check} label="All chosen" />
    );
  return (
    <Section title={`Choose ${formatCount(group.maxSelect, "dish", "dishes")}`} trailing={progress}>
      <PlatterSlots group={group} menuIndex={menuIndex} optionIds={optionIds} />
      {group.options.map(renderOption)}
    </Section>
  );
}
