import { buildProfile, buildSettings, TEST_NOW } from "../../../dev/testing/builders";
import { buildDemoAddress } from "../../../dev/testing/demoAddresses";
import { buildBasket, buildPricingContext } from "../../../dev/testing/pricingBuilders";
import { priceBasket } from "../pricing";
import { findCheckoutError, type CheckoutState } from "./checkoutError";

const SLOT = "2027-01-15T20:00:00.000Z";
const address = buildDemoAddress();
const distantAddress = buildDemoAddress({ postcode: "LW4 2ZZ" });
const quote = priceBasket(buildBasket({ fulfilment: "delivery" }), buildPricingContext());
const validState: CheckoutState = {
  settings: buildSettings(),
  quote,
  changes: [],
  fulfilment: "delivery",
  address,
  scheduledFor: SLOT,
  fullSlots: [],
  contact: buildProfile(),
  hasUnconfirmedAllergyConflicts: false,
};

test("finds no error in a complete order", () => {
  expect(findCheckoutError(validState, TEST_NOW)).toBeNull();
});

test("ignores the address of a collection", () => {
  expect(
    findCheckoutError(
      { ...validState, fulfilment: "collection", address: distantAddress },
      TEST_NOW,
    ),
  ).toBeNull();
});

test.each<[string, string, Partial<CheckoutState>]>([
  ["a shortfall", "basket", { quote: { ...quote, minOrderShortfallPence: 300 } }],
  [
    "an unreviewed change",
    "changes",
    { changes: [{ type: "price", label: "Total", before: "£1.00", after: "£2.00" }] },
  ],
  ["a missing address", "address", { address: null }],
  ["an address outside the zone", "address", { address: distantAddress }],
  ["an expired slot", "time", { scheduledFor: "2027-01-15T19:15:00.000Z" }],
  ["a full slot", "time", { fullSlots: [SLOT] }],
  ["a missing name", "contact", { contact: buildProfile({ name: "" }) }],
  ["a missing phone number", "contact", { contact: buildProfile({ phone: "" }) }],
  ["an unconfirmed conflict", "allergies", { hasUnconfirmedAllergyConflicts: true }],
])("reports %s on the %s field", (_case, expectedField, overrides) => {
  expect(findCheckoutError({ ...validState, ...overrides }, TEST_NOW)?.field).toBe(expectedField);
});
