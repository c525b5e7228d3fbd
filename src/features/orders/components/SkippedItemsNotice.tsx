import { describeSkippedLines } from "@/domain/reorder";
import { useBasketStore } from "@/stores";
import { Notice, useAnnouncement } from "@/ui";
import type { ReactNode } from "react";
import { useSkippedLinesStore } from "../useSkippedLinesStore";

function dismissNotice(): void {
  useSkippedLinesStore.setState({ skippedLines: [] });
}

/** For the basket: names the dishes that the last reorder skipped, if any. */
export function SkippedItemsNotice(): ReactNode {
  const { skippedLines, addedLineIds } = useSkippedLinesStore();
  const holdsReorder = useBasketStore(({ lines }) =>
    lines.some(({ id }) => addedLineIds.includes(id)),
  );
  const message =
    holdsReorder && skippedLines.length > 0 ? describeSkippedLines(skippedLines) : undefined;
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Notice tone="warning" message={message} action={{ label: "Got it", onPress: dismissNotice }} />
  );
}
