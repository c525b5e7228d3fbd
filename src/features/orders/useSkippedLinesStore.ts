import type { OrderLine } from "@/domain/orders";
import { create } from "zustand";

type SkippedLinesState = {
  /** What the last reorder left out. */
  skippedLines: OrderLine[];
  /** The basket lines that it added. Its notice applies while any of them remains. */
  addedLineIds: string[];
};

export const useSkippedLinesStore = create<SkippedLinesState>(() => ({
  skippedLines: [],
  addedLineIds: [],
}));
