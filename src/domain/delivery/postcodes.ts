import { toNormalised } from "postcode";

/** Returns the standard form, "LW1 2AB", of any letter case and spacing, or null if malformed. */
export function normalisePostcode(text: string): string | null {
  return toNormalised(text.replace(/\s/g, ""));
}

/** Splits a normalised postcode, "LW1 2AB", into its district, "LW1", and inward code, "2AB". */
export function splitPostcode(postcode: string): { district: string; inwardCode: string } {
  return { district: postcode.slice(0, -4), inwardCode: postcode.slice(-3) };
}
