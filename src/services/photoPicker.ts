import { LIMITS } from "@/domain/limits";
import type { PhotoSize } from "@/domain/menu";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

const MAX_EDGE_PIXELS: Record<PhotoSize, number> = { thumbnail: 400, large: 1200 };
const JPEG_QUALITY = 0.7;
const RETRY_SCALE = 0.75;
const BYTES_PER_BASE64_CHARACTER = 0.75;

export type PhotoSource = "camera" | "library";

export type PhotoPickerResult =
  | { status: "picked"; base64Images: Record<PhotoSize, string> }
  | { status: "cancelled" | "permission_denied" };

export type PhotoPicker = {
  /** Resizes the picture on the device. Encoding it again also drops its location metadata. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickerResult>;
};

/** Returns a base64 JPEG. A very detailed picture is scaled down further until it fits the limit. */
async function encodeImage(original: ImageRef, maxEdgePixels: number): Promise<string> {
  const scale = Math.min(1, maxEdgePixels / Math.max(original.width, original.height));
  const resizedImage = await ImageManipulator.manipulate(original)
    .resize({ width: Math.round(original.width * scale) })
    .renderAsync();
  const { base64 = "" } = await resizedImage.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  const isWithinLimit = base64.length * BYTES_PER_BASE64_CHARACTER <= LIMITS.photoBytes;
  return isWithinLimit ? base64 : encodeImage(original, maxEdgePixels * RETRY_SCALE);
}

export function createPhotoPicker(): PhotoPicker {
  return {
    async pickPhoto(source) {
      // The system's library picker needs no permission.
      if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) {
        return { status: "permission_denied" };
      }
      const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
      const asset = (await launchPicker({ mediaTypes: "images" })).assets?.[0];
      if (!asset) return { status: "cancelled" };

      const original = await ImageManipulator.manipulate(asset.uri).renderAsync();
      const base64Images = {
        thumbnail: await encodeImage(original, MAX_EDGE_PIXELS.thumbnail),
        large: await encodeImage(original, MAX_EDGE_PIXELS.large),
      };
      return { status: "picked", base64Images };
    },
  };
}
