import type { StoredBasketLine } from "@/domain/basket";
import { LIMITS } from "@/domain/limits";
import {
  getSelectionAllergens,
  isOptionAvailable,
  listOptions,
  type MenuIndex,
  type MenuItem,
} from "@/domain/menu";
import { formatPence } from "@/domain/money";
import { calculateUnitPricePence } from "@/domain/pricing";
import {
  AllergenInformation,
  AllergyWarning,
  CrossContaminationNotice,
} from "@/features/allergies";
import { Button, ScreenBody, Stepper, Text, TextField, UnsavedChangesGuard } from "@/ui";
import { clsx } from "clsx";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { addToBasket } from "../addToBasket";
import { MenuItemPhoto } from "../components/MenuItemPhoto";
import { TagBadges } from "../components/TagBadges";
import { describeMissingChoice } from "./describeMissingChoice";
import { OptionGroupPicker } from "./OptionGroupPicker";
import { PlatterPicker } from "./PlatterPicker";

const LONG_NAME_LENGTH = 36;

type Props = { menuItem: MenuItem; menuIndex: MenuIndex; editedLine: StoredBasketLine | undefined };

export function ItemForm({ menuItem, menuIndex, editedLine }: Props): ReactNode {
  const [chosenOptionIds, setChosenOptionIds] = useState(editedLine?.optionIds ?? []);
  const [quantity, setQuantity] = useState(editedLine?.quantity ?? 1);
  const [note, setNote] = useState(editedLine?.note ?? "");
  const [isSaved, setIsSaved] = useState(false);

  // An option can sell out or be deleted after it was chosen.
  const availableOptions = listOptions(menuItem).filter((option) =>
    isOptionAvailable(option, menuIndex),
  );
  const optionIds = chosenOptionIds.filter((optionId) =>
    availableOptions.some(({ id }) => id === optionId),
  );
  const allergens = getSelectionAllergens(menuItem, optionIds, menuIndex);
  const missingChoice = describeMissingChoice(menuItem, optionIds, menuIndex);
  const GroupPicker = menuItem.isPlatter ? PlatterPicker : OptionGroupPicker;

  function saveLine(): void {
    if (!isSaved)
      setIsSaved(addToBasket(menuItem, { id: editedLine?.id, optionIds, quantity, note }));
  }

  const footer = (
    <>
      <AllergyWarning summary={allergens} />
      {missingChoice !== null && (
        <Text variant="small" color="muted" className="text-center">
          {missingChoice}
        </Text>
      )}
      <View className="flex-row flex-wrap items-center gap-3">
        <Stepper
          label="quantity"
          size="regular"
          value={quantity}
          min={1}
          max={LIMITS.lineQuantity}
          onChange={setQuantity}
        />
        <Button
          label={editedLine ? "Update" : "Add"}
          detail={formatPence(calculateUnitPricePence(menuItem, optionIds) * quantity)}
          disabled={missingChoice !== null}
          onPress={saveLine}
          className="grow"
        />
      </View>
    </>
  );

  return (
    <ScreenBody isEdgeToEdge footer={footer}>
      <View className="max-h-96 justify-center overflow-hidden">
        <MenuItemPhoto
          photoUrl={menuItem.photoUrl}
          size="large"
          className={clsx("w-full", menuItem.photoUrl ? "aspect-[10/7]" : "h-48")}
        />
      </View>
      <View className="gap-5 px-4">
        <View className="gap-2">
          <Text
            role="heading"
            variant={menuItem.name.length > LONG_NAME_LENGTH ? "heading" : "title"}
          >
            {menuItem.name}
          </Text>
          <Text color="muted">
            {[formatPence(menuItem.pricePence), menuItem.description].filter(Boolean).join(" · ")}
          </Text>
          {menuItem.tags.length > 0 && (
            <View className="flex-row flex-wrap gap-2">
              <TagBadges tags={menuItem.tags} />
            </View>
          )}
          {!menuItem.isPlatter && (
            <AllergenInformation summary={allergens} note={menuItem.allergenNote} />
          )}
        </View>
        {menuItem.optionGroups.map((group) => (
          <GroupPicker
            key={group.id}
            group={group}
            menuIndex={menuIndex}
            optionIds={optionIds}
            onChange={setChosenOptionIds}
          />
        ))}
        {menuItem.isPlatter && optionIds.length > 0 && (
          <AllergenInformation summary={allergens} note={menuItem.allergenNote} />
        )}
        <TextField
          label="Note for the kitchen"
          placeholder="Sauce on the side, no onions…"
          hint={`${note.length} of ${LIMITS.lineNoteLength} characters`}
          multiline
          maxLength={LIMITS.lineNoteLength}
          value={note}
          onChangeText={setNote}
        />
        <CrossContaminationNotice />
      </View>
      <UnsavedChangesGuard
        hasChanges={note !== (editedLine?.note ?? "")}
        isFinished={isSaved}
        fallbackHref="/menu"
      />
    </ScreenBody>
  );
}
