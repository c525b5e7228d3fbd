import type { CallOutput, ParsedCallInput } from "@/domain/api";
import type { Coordinates, GeocodeResult } from "@/domain/delivery";
import type { PublicContext } from "../api/handlerTypes";
import { readSettings } from "../settings/settingsStore";
import { findNearestPostcode } from "./findNearestPostcode";
import { geocodePostcode, requirePostcodeArea } from "./locateAddress";

export async function geocode(
  context: PublicContext,
  { postcode }: ParsedCallInput<"geocode">,
): Promise<GeocodeResult> {
  const postcodeArea = requirePostcodeArea(context);
  return geocodePostcode(postcodeArea, await readSettings(context.firestore), postcode);
}

export async function reverseGeocode(
  context: PublicContext,
  position: Coordinates,
): Promise<CallOutput<"reverseGeocode">> {
  return { postcode: findNearestPostcode(requirePostcodeArea(context), position) };
}
