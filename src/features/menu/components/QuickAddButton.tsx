import { sumQuantities } from "@/domain/basket";
import { hasRequiredChoice, type MenuItem } from "@/domain/menu";
import { useBasketStore } from "@/stores";
import { ConfirmationSheet, Icon, RAISED_SHADOW, Text } from "@/ui";
import { clsx } from "clsx";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { addToBasket } from "../addToBasket";

type Props = { menuItem: MenuItem; allergyWarning: string | null; className: string };

/** Shows the item's quantity in the basket. It subscribes to that alone, so an add re-renders one row. */
export function QuickAddButton({ menuItem, allergyWarning, className }: Props): ReactNode {
  const quantity = useBasketStore(({ lines }) =>
    sumQuantities(lines.filter(({ itemId }) => itemId === menuItem.id)),
  );
  // Holds an id, not a flag, because the list recycles this component for other items.
  const [confirmingItemId, setConfirmingItemId] = useState<string | null>(null);
  const needsChoices = hasRequiredChoice(menuItem);

  function handlePress(): void {
    if (needsChoices) router.navigate(`/item/${menuItem.id}`);
    else if (allergyWarning) setConfirmingItemId(menuItem.id);
    else addToBasket(menuItem);
  }

  function handleConfirm(): void {
    setConfirmingItemId(null);
    addToBasket(menuItem);
  }

  const action = `${needsChoices ? "Choose options for" : "Add"} ${menuItem.name}`;
  return (
    <>
      <Pressable
        role="button"
        aria-label={quantity > 0 ? `${action}, ${quantity} in basket` : action}
        onPress={handlePress}
        className={clsx(
          "min-h-11 min-w-11 items-center justify-center active:opacity-70",
          className,
        )}
      >
        <View
          style={RAISED_SHADOW}
          className={clsx(
            "min-h-8 min-w-8 items-center justify-center rounded-full px-1",
            quantity > 0 ? "bg-brand-solid" : "bg-surface",
          )}
        >
          {quantity > 0 ? (
            <Text variant="smallStrong" color="on-brand">
              {quantity}
            </Text>
          ) : (
            <Icon icon={Plus} size={18} />
          )}
        </View>
      </Pressable>
      {confirmingItemId === menuItem.id && (
        <ConfirmationSheet
          title="Allergy warning"
          message={`${menuItem.name}. ${allergyWarning}.`}
          confirmLabel="Add anyway"
          cancelLabel="Don't add"
          onConfirm={handleConfirm}
          onClose={() => setConfirmingItemId(null)}
        />
      )}
    </>
  );
}
