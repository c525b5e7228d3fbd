import { toNormalised } from "postcode";
import { z } from "zod";
import { createTextSchema, descriptionSchema, idSchema } from "../fields";
import { LIMITS } from "../limits";

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** Accepts any letter case and spacing, and outputs the standard form: "LW1 2AB". */
export const postcodeSchema = z.string().transform((text, context) => {
  const postcode = toNormalised(text.replace(/\s/g, ""));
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
