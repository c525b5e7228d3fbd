import {
  createMenuIndex,
  getOptionName,
  isOptionAvailable,
  type Category,
  type MenuIndex,
  type MenuItem,
  type Option,
} from "@/domain/menu";
import { formatPence } from "@/domain/money";
import { ListCard, ListRow, Section, Sheet } from "@/ui";
import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { ActionList } from "../components/ActionList";
import { useIsManager } from "../hooks/useIsManager";
import { NEW_RECORD_ID, openMenuItemEditor } from "../navigation";
import { AvailabilityToggle } from "./AvailabilityToggle";

function describeOption(option: Option, menuIndex: MenuIndex): string | undefined {
  if (!option.available) return "Unavailable";
  if (!isOptionAvailable(option, menuIndex)) return "The dish itself is unavailable";
  return option.priceDeltaPence > 0 ? `+${formatPence(option.priceDeltaPence)}` : undefined;
}

type Props = { menuItem: MenuItem; categories: Category[]; onDelete(): void; onClose(): void };

/** The switches of a menu item and its options, with a manager's actions. */
export function MenuItemSheet({ menuItem, categories, onDelete, onClose }: Props): ReactNode {
  const isManager = useIsManager();
  const menuIndex = createMenuIndex(categories);
  return (
    <Sheet title={menuItem.name} onClose={onClose}>
      <ListCard>
        <ListRow
          title={menuItem.available ? "Available" : "Unavailable"}
          subtitle={formatPence(menuItem.pricePence)}
          trailing={<AvailabilityToggle menuItem={menuItem} />}
        />
      </ListCard>
      {isManager && (
        <ActionList
          onClose={onClose}
          actions={[
            { icon: Pencil, title: "Edit dish", onPress: () => openMenuItemEditor(menuItem.id) },
            {
              icon: Copy,
              title: "Duplicate dish",
              onPress: () => openMenuItemEditor(NEW_RECORD_ID, { sourceItemId: menuItem.id }),
            },
            { icon: Trash, title: "Delete dish", color: "brand", onPress: onDelete },
          ]}
        />
      )}
      {menuItem.optionGroups
        .filter(({ options }) => options.length > 0)
        .map((group) => (
          <Section key={group.id} title={group.name}>
            <ListCard>
              {group.options
                .map((option) => ({ ...option, name: getOptionName(option, menuIndex) }))
                .map((option) => (
                  <ListRow
                    key={option.id}
                    title={option.name}
                    subtitle={describeOption(option, menuIndex)}
                    trailing={<AvailabilityToggle menuItem={menuItem} option={option} />}
                  />
                ))}
            </ListCard>
          </Section>
        ))}
    </Sheet>
  );
}
