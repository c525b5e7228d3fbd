import { redactPersonalData } from "./redactPersonalData";

test.each([
  ["No profile for sam.lee+food@example.co.uk here", "No profile for [email] here"],
  ["550 <sam@example.com>: no such mailbox", "550 <[email]>: no such mailbox"],
  ["phone=07700 900123", "phone=[phone]"],
  ["Unable to open tel:+447700900123", "Unable to open tel:[phone]"],
  ["Call +44 (0) 7700-900123 now", "Call [phone] now"],
  ["postcode=LW1 2AB", "postcode=[postcode]"],
  ["postcode=sw1a1aa", "postcode=[postcode]"],
  ["Bearer eyJhbGciOiJub25lIn0.eyJ1aWQiOiIxIn0.c2ln", "Bearer [token]"],
  ["GET /tiles/1?access_token=abc&name=Sam failed", "GET /tiles/1?[query] failed"],
])("redacts %s", (text, expectedText) => {
  expect(redactPersonalData(text)).toBe(expectedText);
});

test.each([
  "TypeError: Cannot read property 'lines' of undefined",
  "at BasketScreen (address at index.android.bundle:1:2048576)",
  "renderRow@main.jsbundle:120:45",
  "placedAt=2027-01-09T19:00:00.000Z",
])("keeps %s", (text) => {
  expect(redactPersonalData(text)).toBe(text);
});
