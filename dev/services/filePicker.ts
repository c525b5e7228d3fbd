import { createFilePicker, type FilePicker } from "@/services/filePicker";

export function createDevFilePicker(): FilePicker {
  return createFilePicker();
}
