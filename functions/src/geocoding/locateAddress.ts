import { ApiError } from "@/domain/api";
import {
  isDeliveryOffered,
  isInDeliveryZone,
  OUT_OF_ZONE_MESSAGE,
  POSTCODE_NOT_FOUND_MESSAGE,
  splitPostcode,
  type AddressInput,
  type AddressSnapshot,
  type Coordinates,
  type GeocodeResult,
} from "@/domain/delivery";
import type { ShopSettings } from "@/domain/settings";
import type { Dependencies } from "../dependencies";
import type { PostcodeArea } from "./postcodeArea";

type GeocodingDependencies = Pick<Dependencies, "postcodeArea">;

const DELIVERY_UNAVAILABLE_MESSAGE = "We're not delivering at the moment — try Collection.";

export function requirePostcodeArea({ postcodeArea }: GeocodingDependencies): PostcodeArea {
  if (!postcodeArea) throw new ApiError("delivery_unavailable", DELIVERY_UNAVAILABLE_MESSAGE);
  return postcodeArea;
}

/** `postcode` must be normalised. */
export function findPostcodeCoordinates(
  postcodeArea: PostcodeArea | null,
  postcode: string,
): Coordinates | null {
  const { district, inwardCode } = splitPostcode(postcode);
  const latLngPair = postcodeArea?.districts[district]?.[inwardCode];
  return latLngPair ? { lat: latLngPair[0], lng: latLngPair[1] } : null;
}

function isInBundledDistrict({ districts }: PostcodeArea, postcode: string): boolean {
  return splitPostcode(postcode).district in districts;
}

export function geocodePostcode(
  postcodeArea: PostcodeArea,
  settings: ShopSettings,
  postcode: string,
): GeocodeResult {
  const coordinates = findPostcodeCoordinates(postcodeArea, postcode);
  if (coordinates && isInDeliveryZone(settings, coordinates)) {
    return { status: "in_zone", coordinates };
  }
  if (!coordinates && isInBundledDistrict(postcodeArea, postcode)) {
    return { status: "not_found", coordinates };
  }
  return { status: "outside_zone", coordinates };
}

/** Adds the postcode's coordinates to `address`. Refuses a postcode that is not bundled. */
export function locateAddress(
  dependencies: GeocodingDependencies,
  { label, line1, postcode, notes }: AddressInput,
): AddressSnapshot {
  const postcodeArea = requirePostcodeArea(dependencies);
  const coordinates = findPostcodeCoordinates(postcodeArea, postcode);
  if (coordinates) return { label, line1, postcode, notes, ...coordinates };

  throw isInBundledDistrict(postcodeArea, postcode)
    ? new ApiError("postcode_not_found", POSTCODE_NOT_FOUND_MESSAGE)
    : new ApiError("outside_delivery_zone", OUT_OF_ZONE_MESSAGE);
}

/** Locates `address`, and refuses it unless the shop delivers there. */
export function requireDeliveryAddress(
  dependencies: GeocodingDependencies,
  settings: ShopSettings,
  address: AddressInput,
): AddressSnapshot {
  if (!isDeliveryOffered(settings, dependencies.postcodeArea?.bounds ?? null)) {
    throw new ApiError("delivery_unavailable", DELIVERY_UNAVAILABLE_MESSAGE);
  }
  const locatedAddress = locateAddress(dependencies, address);
  if (!isInDeliveryZone(settings, locatedAddress)) {
    throw new ApiError("outside_delivery_zone", OUT_OF_ZONE_MESSAGE);
  }
  return locatedAddress;
}
