import { emailSchema, formatPhoneNumber, phoneNumberSchema } from "./contact";

test("trims and lower-cases an email address", () => {
  expect(emailSchema.parse("  Sam@Example.COM ")).toBe("sam@example.com");
});

test.each(["07700 900123", "07700-900-123", "+44 (0)7700 900123", "0044 7700 900123"])(
  "normalises the phone number %j",
  (text) => {
    expect(phoneNumberSchema.parse(text)).toBe("+447700900123");
  },
);

test.each(["", "0770", "call me"])("refuses the phone number %j", (text) => {
  expect(phoneNumberSchema.safeParse(text).success).toBe(false);
});

test("formats a UK number in national format", () => {
  expect(formatPhoneNumber("+447700900123")).toBe("07700 900123");
});
