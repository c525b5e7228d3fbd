import { ApiError, type ParsedCallInput } from "@/domain/api";
import { formatDistance, getShopCoordinates } from "@/domain/delivery";
import { getMaxDeliveryRadiusM, type ShopSettings } from "@/domain/settings";
import type { SignedInContext } from "../api/handlerTypes";
import { findPostcodeCoordinates } from "../geocoding/locateAddress";
import type { PostcodeArea } from "../geocoding/postcodeArea";
import { updateSection } from "./settingsStore";

/** Refuses `settings` that offer delivery anywhere that `postcodeArea` does not cover. */
function requireCoveredZone(settings: ShopSettings, postcodeArea: PostcodeArea | null): void {
  if (!settings.deliveryEnabled || !postcodeArea) return;
  const shop = getShopCoordinates(settings);
  if (!shop) {
    throw new ApiError(
      "postcode_not_found",
      "We can't find the shop's postcode on the delivery map. Check it, or switch to collection only.",
    );
  }
  const maxRadiusM = getMaxDeliveryRadiusM(shop, postcodeArea.bounds);
  if (settings.deliveryRadiusM > maxRadiusM) {
    throw new ApiError(
      "limit_exceeded",
      `The delivery map reaches ${formatDistance(maxRadiusM)} from ${settings.postcode}. Choose a smaller delivery radius.`,
    );
  }
}

export function updateShopDetails(
  { firestore, postcodeArea }: SignedInContext,
  { revision, ...details }: ParsedCallInput<"updateShopDetails">,
): Promise<ShopSettings> {
  const coordinates = findPostcodeCoordinates(postcodeArea, details.postcode);
  return updateSection(firestore, {
    section: "details",
    revision,
    changes: { ...details, shopLat: coordinates?.lat ?? null, shopLng: coordinates?.lng ?? null },
    validateSettings: (settings) => requireCoveredZone(settings, postcodeArea),
  });
}

export async function updateDeliverySettings(
  { firestore, postcodeArea }: SignedInContext,
  { revision, ...changes }: ParsedCallInput<"updateDeliverySettings">,
): Promise<ShopSettings> {
  if (changes.deliveryEnabled && !postcodeArea) {
    throw new ApiError(
      "delivery_unavailable",
      "This app has no map of your area yet, so it offers collection only.",
    );
  }
  return updateSection(firestore, {
    section: "delivery",
    revision,
    changes: { ...changes, collectionOnlyConfirmed: !changes.deliveryEnabled },
    validateSettings: (settings) => requireCoveredZone(settings, postcodeArea),
  });
}
