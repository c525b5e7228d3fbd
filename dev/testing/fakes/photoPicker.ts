import type { PhotoPicker, PhotoPickerResult } from "@/services/photoPicker";

export function createFakePhotoPicker(
  result: PhotoPickerResult = { status: "cancelled" },
): PhotoPicker {
  return { pickPhoto: async () => result };
}
