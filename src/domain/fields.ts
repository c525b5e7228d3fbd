import { z } from "zod";
import { LIMITS } from "./limits";
import { formatPence } from "./money";

export const idSchema = z.uuid();

/** An ISO 8601 instant in UTC with milliseconds, so that string order equals time order. */
export const instantSchema = z.iso.datetime({ precision: 3 });

/** A calendar date in the shop's time zone, as YYYY-MM-DD. */
export const calendarDateSchema = z.iso.date("Enter a real date.");

export const penceSchema = z.int().nonnegative();

/** An amount that a manager enters. */
export const pricePenceSchema = z
  .int("Enter an amount in pounds, such as 8.50.")
  .nonnegative("The amount can't be negative.")
  .max(LIMITS.pricePence, `The amount can be at most ${formatPence(LIMITS.pricePence)}.`);

export const fulfilmentSchema = z.enum(["delivery", "collection"]);
export type Fulfilment = z.infer<typeof fulfilmentSchema>;

// Cutting text at a length limit can split an emoji, and Firestore refuses the remaining half.
const LONE_SURROGATE = /[\ud800-\udfff]/gu;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(LONE_SURROGATE, ""))
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`);
}

export const nameSchema = createTextSchema(LIMITS.nameLength).min(1, "Enter a name.");
export const descriptionSchema = createTextSchema(LIMITS.descriptionLength);
export const reasonSchema = descriptionSchema.min(1, "Give a reason.");
