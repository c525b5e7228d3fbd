import type { Category } from "@/domain/menu";
import type { MenuItemInput } from "@/domain/menu-editing";
import { Button, ChoiceRow, FieldError, Icon, Sheet, Text } from "@/ui";
import { clsx } from "clsx";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { Pressable, View } from "react-native";
import { NEW_RECORD_ID, openCategoryEditor } from "../navigation";

type Props = { control: Control<MenuItemInput>; categories: Category[] };

export function CategoryField({ control, categories }: Props): ReactNode {
  const { field, fieldState } = useController({ control, name: "categoryId" });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedName = categories.find(({ id }) => id === field.value)?.name;

  function selectCategory(categoryId: string): void {
    setIsSheetOpen(false);
    field.onChange(categoryId);
  }

  return (
    <View className="flex-[3] gap-1.5">
      <Text variant="smallStrong">Category</Text>
      <Pressable
        role="button"
        aria-label={`Category: ${selectedName ?? "Choose"}`}
        onPress={() => setIsSheetOpen(true)}
        className={clsx(
          "min-h-[50px] flex-row items-center gap-1 rounded-field border bg-surface px-3.5 active:opacity-70",
          fieldState.error ? "border-danger" : "border-outline",
        )}
      >
        <Text color={selectedName ? "foreground" : "muted"} numberOfLines={1} className="flex-1">
          {selectedName ?? "Choose"}
        </Text>
        <Icon icon={ChevronDown} size={18} color="muted" />
      </Pressable>
      <FieldError message={fieldState.error?.message} />
      {isSheetOpen && (
        <Sheet title="Category" onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label="Categories" className="gap-2">
            {categories.map(({ id, name, active }) => (
              <ChoiceRow
                key={id}
                role="radio"
                label={name}
                detail={active ? undefined : "Hidden"}
                isChecked={id === field.value}
                onPress={() => selectCategory(id)}
              />
            ))}
          </View>
          {/* The sheet stays open, and so offers the new category on return. */}
          <Button
            variant="secondary"
            icon={Plus}
            label="New category"
            onPress={() => openCategoryEditor(NEW_RECORD_ID)}
          />
        </Sheet>
      )}
    </View>
  );
}
