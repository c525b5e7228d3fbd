import type { FilePicker } from "@/services/filePicker";

/** Picks a file that holds `text`. Without `text`, the user cancels. */
export function createFakeFilePicker(text?: string): FilePicker {
  return {
    async pickCsvFile() {
      if (text === undefined) return null;
      return { name: "menu.csv", byteCount: Buffer.byteLength(text), readText: async () => text };
    },
  };
}
