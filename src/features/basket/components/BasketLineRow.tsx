import type { StoredBasketLine } from "@/domain/basket";
import { LIMITS } from "@/domain/limits";
import type { MenuIndex, SelectionError } from "@/domain/menu";
import { formatPence } from "@/domain/money";
import { listOptionLabels, type OrderLine } from "@/domain/orders";
import { calculateLineTotalPence, priceLine } from "@/domain/pricing";
import { AllergyBadge } from "@/features/allergies";
import { MenuItemPhoto } from "@/features/menu";
import { setBasketLineQuantity } from "@/stores";
import { playTapHaptic, Stepper, Text, TextButton } from "@/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { removeLineWithUndo } from "../removeLineWithUndo";

/** Below this window width, divided by the font scale, the stepper moves under the text. */
const MIN_INLINE_WIDTH = 280;

const SELECTION_ERROR_MESSAGES: Record<SelectionError, string> = {
  item_unavailable: "Unavailable right now",
  option_unavailable: "One of your choices is unavailable. Tap to change it.",
  invalid_selection: "The choices have changed. Tap to choose again.",
};

function LineDetails({ orderLine }: { orderLine: OrderLine }): ReactNode {
  const optionLabels = listOptionLabels(orderLine);
  return (
    <>
      {optionLabels.length > 0 && (
        <Text variant="small" color="muted">
          {optionLabels.join(", ")}
        </Text>
      )}
      {orderLine.note !== "" && (
        <Text variant="small" color="muted" numberOfLines={3}>{`“${orderLine.note}”`}</Text>
      )}
      <Text variant="bodyStrong">{formatPence(calculateLineTotalPence(orderLine))}</Text>
      <View className="flex-row">
        <AllergyBadge summary={orderLine.allergens} />
      </View>
    </>
  );
}

type Props = { line: StoredBasketLine; menuIndex: MenuIndex };

/** Prices its own line, so that its props and output are unchanged when another line is edited. */
export function BasketLineRow({ line, menuIndex }: Props): ReactNode {
  const menuItem = menuIndex.get(line.itemId);
  const name = menuItem?.name ?? line.name;
  const { orderLine, selectionError } = priceLine(line, menuIndex);
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_INLINE_WIDTH;

  function openEditor(): void {
    router.navigate({
      pathname: "/item/[itemId]",
      params: { itemId: line.itemId, lineId: line.id },
    });
  }

  function changeQuantity(quantity: number): void {
    playTapHaptic();
    if (quantity === 0) removeLineWithUndo(line);
    else setBasketLineQuantity(line.id, quantity);
  }

  const quantityControl = orderLine ? (
    <View className="-mr-1">
      <Stepper
        label={name}
        value={line.quantity}
        min={0}
        max={LIMITS.lineQuantity}
        onChange={changeQuantity}
      />
    </View>
  ) : (
    <TextButton label="Remove" aria-label={`Remove ${name}`} onPress={() => changeQuantity(0)} />
  );

  return (
    <View role="listitem" className="gap-1.5">
      <View className="flex-row items-center gap-1">
        <Pressable
          role="button"
          accessibilityHint="Edits this dish"
          disabled={selectionError === "item_unavailable"}
          onPress={openEditor}
          className="flex-1 flex-row gap-3 active:opacity-70"
        >
          <MenuItemPhoto
            photoUrl={menuItem?.photoUrl}
            isDimmed={!orderLine}
            className="h-16 w-16 rounded-photo"
          />
          <View className="flex-1 justify-center">
            <Text variant="bodyStrong" numberOfLines={4}>
              {name}
            </Text>
            {orderLine ? (
              <LineDetails orderLine={orderLine} />
            ) : (
              <Text variant="small" color="danger">
                {SELECTION_ERROR_MESSAGES[selectionError]}
              </Text>
            )}
          </View>
        </Pressable>
        {!isStacked && quantityControl}
      </View>
      {isStacked && <View className="items-end">{quantityControl}</View>}
    </View>
  );
}
