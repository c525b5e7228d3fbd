import { createFilePicker, type FilePicker } from "@/services/filePicker";
import { Platform } from "react-native";

/** expo-file-system has no browser implementation, so the preview fetches the picker's blob URL. */
export function createDevFilePicker(): FilePicker {
  if (Platform.OS !== "web") return createFilePicker();
  return createFilePicker(async (blobUrl) => (await fetch(blobUrl)).blob());
}
