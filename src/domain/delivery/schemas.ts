import { z } from "zod";
import { createTextSchema, descriptionSchema, idSchema } from "../fields";
import { LIMITS } from "../limits";
import { normalisePostcode } from "./postcodes";

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** Accepts any letter case and spacing, and outputs the standard form: "LW1 2AB". */
export const postcodeSchema = z.string().transform((text, context) => {
  const postcode = normalisePostcode(text);
  if (postcode) return postcode;

  context.addIssue({ code: "custom", message: "Enter a full postcode, such as AB1 2CD." });
  return z.NEVER;
});

/** The parts of an address that the customer types. The server derives the coordinates. */
export const addressInputSchema = z.object({
  label: createTextSchema(LIMITS.nameLength).min(1, "Give this address a name, such as Home."),
  line1: createTextSchema(LIMITS.nameLength).min(1, "Enter the house number and street."),
  postcode: postcodeSchema,
  notes: descriptionSchema,
});
export type AddressInput = z.infer<typeof addressInputSchema>;

export const addressSnapshotSchema = addressInputSchema.extend({
  postcode: z.string(),
  ...coordinatesSchema.shape,
});
export type AddressSnapshot = z.infer<typeof addressSnapshotSchema>;

export const addressSchema = addressSnapshotSchema.extend({ id: idSchema, userId: z.string() });
export type Address = z.infer<typeof addressSchema>;

/** The circle that the bundled postcodes and map tiles cover. */
export const areaBoundsSchema = z.object({ centre: coordinatesSchema, radiusM: z.int() });
export type AreaBounds = z.infer<typeof areaBoundsSchema>;

export const geocodeResultSchema = z.discriminatedUnion("status", [
  z.object({ status: z.literal("in_zone"), coordinates: coordinatesSchema }),
  /** `coordinates` is null when the postcode's district is not bundled. */
  z.object({ status: z.literal("outside_zone"), coordinates: coordinatesSchema.nullable() }),
  /** The district is bundled and has no such postcode. */
  z.object({ status: z.literal("not_found"), coordinates: z.null() }),
]);
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;
