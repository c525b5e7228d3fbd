import { listKitchenOptionLabels, type OrderLine } from "@/domain/orders";
import { Text } from "@/ui";
import type { ReactNode } from "react";

/** A line's options and note. They are never truncated, because the kitchen cooks from them. */
export function LineInstructions({ line }: { line: OrderLine }): ReactNode {
  const options = listKitchenOptionLabels(line).join(line.isPlatter ? "\n" : " · ");
  return (
    <>
      {options !== "" && (
        <Text variant="small" color="muted">
          {options}
        </Text>
      )}
      {line.note !== "" && <Text variant="smallStrong" color="warning">{`“${line.note}”`}</Text>}
    </>
  );
}
