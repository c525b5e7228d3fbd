import { MENU_TAGS, type MenuTag } from "@/domain/menu";
import type { MenuItemInput } from "@/domain/menu-editing";
import { capitaliseFirstLetter } from "@/domain/text";
import { Chip, ChipGroup, Section, Text } from "@/ui";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";

export function TagsField({ control }: { control: Control<MenuItemInput> }): ReactNode {
  const { field } = useController({ control, name: "tags" });
  const hasTag = (tag: MenuTag): boolean => field.value.includes(tag);

  function toggleTag(toggledTag: MenuTag): void {
    field.onChange(MENU_TAGS.filter((tag) => (tag === toggledTag ? !hasTag(tag) : hasTag(tag))));
  }

  return (
    <Section title="Tags">
      <ChipGroup label="Tags">
        {MENU_TAGS.map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            label={capitaliseFirstLetter(tag)}
            isSelected={hasTag(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </ChipGroup>
      {hasTag("nuts") && (
        <Text variant="small" color="muted">
          The Nuts tag warns customers of both peanuts and tree nuts.
        </Text>
      )}
    </Section>
  );
}
