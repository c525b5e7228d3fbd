import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import { z } from "zod";

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, "An email address has at most 254 characters.")
  .pipe(z.email("Enter an email address, such as name@example.com."));

/** Accepts a phone number as typed and outputs it in E.164 format. */
export const phoneNumberSchema = z.string().transform((text, context) => {
  const phoneNumber = parsePhoneNumberFromString(text, "GB");
  // Checks the length only: `isValid` would refuse ranges newer than the bundled metadata.
  if (phoneNumber?.isPossible()) return String(phoneNumber.number);

  context.addIssue({ code: "custom", message: "Enter a phone number, such as 07700\u00A0900123." });
  return z.NEVER;
});

/** Formats an E.164 number for display: national format for the UK, otherwise international. */
export function formatPhoneNumber(e164Number: string): string {
  const phoneNumber = parsePhoneNumberFromString(e164Number);
  if (!phoneNumber) return e164Number;
  return phoneNumber.format(phoneNumber.countryCallingCode === "44" ? "NATIONAL" : "INTERNATIONAL");
}
