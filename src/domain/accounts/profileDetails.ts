import { z } from "zod";
import { nameSchema } from "../fields";
import { phoneNumberSchema } from "./contact";

/** The details that a customer edits. An empty `phone` removes the saved number. */
export const profileDetailsSchema = z.object({
  name: nameSchema,
  phone: z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(phoneNumberSchema.nullable())
    .transform((phoneNumber) => phoneNumber ?? ""),
});
