import { useApiMutation } from "@/providers";
import {
  Button,
  ErrorNotice,
  IconButton,
  List,
  playTapHaptic,
  showToast,
  Text,
  UnsavedChangesGuard,
  useAnnouncement,
} from "@/ui";
import { clsx } from "clsx";
import ArrowUpToLine from "lucide-react-native/icons/arrow-up-to-line";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { MENU_CALL_NAMES } from "../hooks/useStaffMenu";
import { STAFF_MENU_HREF } from "../navigation";
import { ListFooter } from "./ListFooter";
import { MoveButtons, type MoveProps } from "./MoveButtons";
import { OfflineEditBanner } from "./OfflineEditBanner";

export type SortEntry = { id: string; name: string };

type RowProps = MoveProps & { name: string; isHighlighted: boolean };

function SortRow({ name, isHighlighted, ...moveProps }: RowProps): ReactNode {
  const { index, onMove } = moveProps;
  return (
    <View
      className={clsx(
        "mx-4 mb-2 flex-row items-center rounded-field border py-1 pl-3 pr-1",
        isHighlighted ? "border-brand bg-brand-tint" : "border-border bg-surface",
      )}
    >
      <Text variant="small" color="muted" className="min-w-6 pr-2">
        {index + 1}
      </Text>
      <Text variant="bodyStrong" numberOfLines={2} className="flex-1">
        {name}
      </Text>
      <IconButton
        icon={ArrowUpToLine}
        label={`Move ${name} to the top`}
        size="compact"
        disabled={index === 0}
        onPress={() => onMove(index, 0)}
      />
      <MoveButtons label={name} {...moveProps} />
    </View>
  );
}

type Props = {
  initialEntries: SortEntry[];
  /** The category whose items `initialEntries` are. Absent when they are the categories. */
  categoryId: string | undefined;
};

export function SortOrderForm({ initialEntries, categoryId }: Props): ReactNode {
  const [entries, setEntries] = useState(initialEntries);
  const [movedIndex, setMovedIndex] = useState(-1);
  const options = { invalidates: MENU_CALL_NAMES, onSuccess: () => showToast("Menu rearranged") };
  const categoryMutation = useApiMutation("sortCategories", options);
  const menuItemMutation = useApiMutation("sortMenuItems", options);
  const { isPending, isSuccess, error } = categoryId ? menuItemMutation : categoryMutation;

  const movedEntry = entries[movedIndex];
  useAnnouncement(movedEntry && `${movedEntry.name} is number ${movedIndex + 1}`);

  function moveEntry(fromIndex: number, toIndex: number): void {
    const nextEntries = [...entries];
    nextEntries.splice(toIndex, 0, ...nextEntries.splice(fromIndex, 1));
    setEntries(nextEntries);
    setMovedIndex(toIndex);
    playTapHaptic();
  }

  function saveSortOrder(): void {
    const sortedIds = entries.map(({ id }) => id);
    if (categoryId) menuItemMutation.mutate({ categoryId, itemIds: sortedIds });
    else categoryMutation.mutate({ categoryIds: sortedIds });
  }

  return (
    <>
      <OfflineEditBanner className="mx-4 mb-2" />
      <List
        data={entries}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Text variant="small" color="muted" className="px-4 pb-3 pt-1">
            Customers see them in this order.
          </Text>
        }
        renderItem={({ item: { name }, index }) => (
          <SortRow
            name={name}
            index={index}
            siblingCount={entries.length}
            isHighlighted={index === movedIndex}
            onMove={moveEntry}
          />
        )}
      />
      <ListFooter>
        <ErrorNotice error={error} />
        <Button label="Save changes" isLoading={isPending} onPress={saveSortOrder} />
      </ListFooter>
      <UnsavedChangesGuard
        hasChanges={entries.some((entry, index) => entry !== initialEntries[index])}
        isFinished={isSuccess}
        fallbackHref={STAFF_MENU_HREF}
      />
    </>
  );
}
