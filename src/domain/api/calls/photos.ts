import { z } from "zod";
import { LIMITS } from "../../limits";
import { PHOTO_SIZES } from "../../menu";
import type { CallDefinitions } from "../callDefinition";

const MAX_BASE64_LENGTH = Math.ceil(LIMITS.photoBytes / 3) * 4;

const base64ImageSchema = z
  .string()
  .max(MAX_BASE64_LENGTH, `A photo can be at most ${LIMITS.photoBytes / 1000} kB.`);

export const photoCalls = {
  /** Takes one base64 image for each size. The same images always yield the same `photoUrl`. */
  uploadPhoto: {
    role: "manager",
    input: z.record(z.enum(PHOTO_SIZES), base64ImageSchema),
    output: z.object({ photoUrl: z.string() }),
  },
} satisfies CallDefinitions;
