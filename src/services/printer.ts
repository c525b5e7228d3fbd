import { printAsync } from "expo-print";

/** 80 mm at 72 points an inch. Android ignores it and takes the paper size from its print dialog. */
const PAPER_WIDTH_POINTS = 227;

export type Printer = {
  /** Opens the system's print dialog. Closing it without printing is not an error. */
  printHtml(html: string): Promise<void>;
};

function isDialogCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_PRINT_INCOMPLETE";
}

export function createPrinter(): Printer {
  return {
    async printHtml(html) {
      try {
        await printAsync({ html, width: PAPER_WIDTH_POINTS });
      } catch (error) {
        if (!isDialogCancellation(error)) throw error;
      }
    },
  };
}
