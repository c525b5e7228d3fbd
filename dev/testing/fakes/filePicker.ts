import type { FilePicker } from "@/services/filePicker";

export function createFakeFilePicker(): FilePicker {
  return {};
}
