import { ApiError } from "@/domain/api";
import { useServices } from "@/providers";
import type { PhotoPickerResult, PhotoSource } from "@/services/photoPicker";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

export type PhotoUploadResult =
  { status: "uploaded"; photoUrl: string } | Exclude<PhotoPickerResult, { status: "picked" }>;

export type PhotoUpload = UseMutationResult<PhotoUploadResult, Error, PhotoSource>;

/** Picks, resizes and uploads a photo. The menu shows it only once the item is saved. */
export function usePhotoUpload(): PhotoUpload {
  const { api, photoPicker } = useServices();
  return useMutation({
    async mutationFn(source: PhotoSource): Promise<PhotoUploadResult> {
      const result = await photoPicker.pickPhoto(source).catch(() => {
        throw new ApiError("invalid_input", "We couldn't open that picture. Try another one.");
      });
      if (result.status !== "picked") return result;
      const { photoUrl } = await api.call("uploadPhoto", result.base64Images);
      return { status: "uploaded", photoUrl };
    },
  });
}
