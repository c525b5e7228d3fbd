import { buildSettings } from "../../../dev/testing/builders";
import { buildDemoAddress } from "../../../dev/testing/demoAddresses";
import { selectAddress } from "./savedAddresses";

const settings = buildSettings();
const nearAddress = buildDemoAddress();
const distantAddress = buildDemoAddress({ postcode: "LW4 2ZZ" });

test("keeps the customer's choice, even outside the zone", () => {
  expect(selectAddress([nearAddress, distantAddress], distantAddress.id, settings)).toBe(
    distantAddress,
  );
});

test("falls back to an address in the zone when the chosen one is deleted", () => {
  expect(selectAddress([distantAddress, nearAddress], "deleted-id", settings)).toBe(nearAddress);
});

test("falls back to an address outside the zone when there is no other", () => {
  expect(selectAddress([distantAddress], null, settings)).toBe(distantAddress);
});

test("returns null when no address is saved", () => {
  expect(selectAddress([], null, settings)).toBeNull();
});
