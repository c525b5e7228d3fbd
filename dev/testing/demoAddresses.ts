import type { Address } from "@/domain/delivery";
import { randomUUID } from "node:crypto";
import { locateAddress } from "../../functions/src/geocoding/locateAddress";
import { demoPostcodeArea } from "../demo-town/postcodeArea";

/** Returns an address in the demo town, at its postcode's coordinates: 1.2 km away by default. */
export function buildDemoAddress(overrides: Partial<Address> = {}): Address {
  const input = {
    label: "Home",
    line1: "14 Mill Lane",
    postcode: "LW1 2AB",
    notes: "",
    ...overrides,
  };
  const snapshot = locateAddress({ postcodeArea: demoPostcodeArea }, input);
  return { ...snapshot, id: randomUUID(), userId: "customer-id", ...overrides };
}
