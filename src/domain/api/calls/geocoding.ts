import { z } from "zod";
import { coordinatesSchema, geocodeResultSchema, postcodeSchema } from "../../delivery";
import type { CallDefinitions } from "../callDefinition";

export const geocodingCalls = {
  /** The bundled data has one position for each postcode, so the street is not an input. */
  geocode: {
    role: "public",
    input: z.object({ postcode: postcodeSchema }),
    output: geocodeResultSchema,
  },
  /** Returns the nearest bundled postcode, or null when the position is outside the area. */
  reverseGeocode: {
    role: "public",
    input: coordinatesSchema,
    output: z.object({ postcode: z.string().nullable() }),
  },
} satisfies CallDefinitions;
