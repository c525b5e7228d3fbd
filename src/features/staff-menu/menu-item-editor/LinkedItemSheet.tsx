import { LIMITS } from "@/domain/limits";
import { searchMenu, type Category } from "@/domain/menu";
import { formatPence } from "@/domain/money";
import { Button, ChoiceRow, Sheet, Text, TextField, useSearchText } from "@/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

/** A sheet is not virtualised, so a long menu is reached by searching. */
const MAX_VISIBLE_ITEM_COUNT = 40;

type Props = {
  categories: Category[];
  linkedItemIds: string[];
  onToggle(itemId: string): void;
  onClose(): void;
};

function LinkedItemPicker({ categories, linkedItemIds, onToggle, onClose }: Props): ReactNode {
  const { inputText, searchText, setText } = useSearchText();
  const matches = searchMenu(categories, searchText).flatMap(({ name: categoryName, items }) =>
    items.filter(({ isPlatter }) => !isPlatter).map((menuItem) => ({ menuItem, categoryName })),
  );
  const isFull = linkedItemIds.length >= LIMITS.optionsPerGroup;

  function getHint(): string {
    if (isFull) return `A platter can offer at most ${LIMITS.optionsPerGroup} dishes.`;
    if (matches.length === 0) return "No dishes match.";
    if (matches.length <= MAX_VISIBLE_ITEM_COUNT) return `${linkedItemIds.length} chosen`;
    return `Showing ${MAX_VISIBLE_ITEM_COUNT} of ${matches.length}. Search to find the rest.`;
  }

  return (
    <>
      <TextField
        label="Search by dish or category"
        value={inputText}
        onChangeText={setText}
        autoCorrect={false}
        returnKeyType="search"
      />
      <View className="-my-1 flex-row items-center gap-3">
        <Text variant="small" color="muted" className="flex-1">
          {getHint()}
        </Text>
        <Button size="compact" label="Done" onPress={onClose} />
      </View>
      <View className="gap-2">
        {matches.slice(0, MAX_VISIBLE_ITEM_COUNT).map(({ menuItem, categoryName }) => {
          const isLinked = linkedItemIds.includes(menuItem.id);
          return (
            <ChoiceRow
              key={menuItem.id}
              role="checkbox"
              label={menuItem.name}
              description={categoryName}
              detail={formatPence(menuItem.pricePence)}
              isChecked={isLinked}
              disabled={isFull && !isLinked}
              onPress={() => onToggle(menuItem.id)}
            />
          );
        })}
      </View>
    </>
  );
}

/** Picks a platter's linked items. Other platters are not offered. */
export function LinkedItemSheet(props: Props): ReactNode {
  return (
    <Sheet title="Dishes to offer" onClose={props.onClose}>
      <LinkedItemPicker {...props} />
    </Sheet>
  );
}
