import { BASKET_FULL_MESSAGE, type StoredBasketLine } from "@/domain/basket";
import { LIMITS } from "@/domain/limits";
import { removeBasketLine, replaceBasketLines, useBasketStore } from "@/stores";
import { showToast } from "@/ui";

function restoreLine(line: StoredBasketLine, index: number): void {
  const { lines } = useBasketStore.getState();
  if (lines.length >= LIMITS.basketLineCount) showToast(BASKET_FULL_MESSAGE);
  else replaceBasketLines([...lines.slice(0, index), line, ...lines.slice(index)]);
}

export function removeLineWithUndo(line: StoredBasketLine): void {
  const index = useBasketStore.getState().lines.findIndex(({ id }) => id === line.id);
  removeBasketLine(line.id);
  showToast(`${line.name} removed`, { label: "Undo", onPress: () => restoreLine(line, index) });
}
