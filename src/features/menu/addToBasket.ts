import { BASKET_FULL_MESSAGE, type StoredBasketLine } from "@/domain/basket";
import type { MenuItem } from "@/domain/menu";
import { saveBasketLine } from "@/stores";
import { playTapHaptic, showToast } from "@/ui";
import { randomUUID } from "expo-crypto";
import { AccessibilityInfo } from "react-native";

type LineChoices = Partial<Pick<StoredBasketLine, "id" | "optionIds" | "quantity" | "note">>;

/** Adds a line, or replaces the line with `id`, and gives feedback. Returns false when the basket is full. */
export function addToBasket(
  menuItem: MenuItem,
  { id = randomUUID(), optionIds = [], quantity = 1, note = "" }: LineChoices = {},
): boolean {
  const isSaved = saveBasketLine({
    id,
    itemId: menuItem.id,
    name: menuItem.name,
    optionIds,
    quantity,
    note: note.trim(),
  });
  if (!isSaved) {
    showToast(BASKET_FULL_MESSAGE);
    return false;
  }
  playTapHaptic();
  AccessibilityInfo.announceForAccessibility(`${menuItem.name} is in your basket`);
  return true;
}
