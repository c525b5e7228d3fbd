import type { Order } from "@/domain/orders";
import { convertToBasketLine, planReorder, type ReorderPlan } from "@/domain/reorder";
import { useMenuQuery } from "@/features/menu";
import { addOrderAllergies, replaceBasketLines, setFulfilment, setScheduledFor } from "@/stores";
import { playTapHaptic } from "@/ui";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useSkippedLinesStore } from "../useSkippedLinesStore";

/** Returns null until the menu has loaded. */
export function useReorderPlan(order: Order): ReorderPlan | null {
  const { data: menu } = useMenuQuery();
  return menu ? planReorder(order, menu.menuIndex) : null;
}

/** Returns a function that replaces the basket with a plan for `order`, and opens the basket. */
export function useReorder(order: Order): (plan: ReorderPlan) => void {
  return ({ lines, skippedLines }) => {
    const basketLines = lines.map((line) => ({
      ...convertToBasketLine(line),
      id: randomUUID(),
      name: line.nameSnapshot,
    }));
    replaceBasketLines(basketLines);
    setFulfilment(order.fulfilment);
    setScheduledFor(null);
    // Otherwise the kitchen would not hear of an allergy that was declared only on the past order.
    addOrderAllergies(order.allergies);

    useSkippedLinesStore.setState({ skippedLines, addedLineIds: basketLines.map(({ id }) => id) });
    playTapHaptic();
    router.navigate("/basket");
  };
}
