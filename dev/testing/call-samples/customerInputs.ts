import { randomBytes, randomUUID } from "node:crypto";
import { DEMO_SHOP_LOCATION } from "../../demo-town/shopLocation";
import { readMailedCode } from "../signInCodes";
import type { InputFactories } from "./sampleContext";

function generatePushToken(): string {
  return randomBytes(32).toString("hex");
}

export const customerInputs = {
  requestCode: ({ customer }) => ({ email: customer.email }),
  async verifyCode({ backend, customer: { email } }) {
    await backend.api.call("requestCode", { email });
    return { email, code: readMailedCode(backend) };
  },
  getProfile: () => ({}),
  updateProfile: () => ({
    name: "Sam",
    phone: "07700 900123",
    allergies: ["peanuts"],
    notificationsEnabled: true,
  }),
  deleteAccount: () => ({ isAppleSignInAvailable: false, appleAuthorisationCode: null }),
  listAddresses: () => ({}),
  saveAddress: () => ({
    id: randomUUID(),
    label: "Home",
    line1: "14 Mill Lane",
    postcode: "LW1 2AB",
    notes: "",
  }),
  deleteAddress: () => ({ id: randomUUID() }),
  geocode: () => ({ postcode: "LW1 2AB" }),
  reverseGeocode: () => DEMO_SHOP_LOCATION.coordinates,
  registerPushToken: () => ({ platform: "ios", token: generatePushToken() }),
  unregisterPushToken: () => ({ token: generatePushToken() }),
  reportError: () => ({
    source: "render",
    message: "Sample report",
    stack: "",
    platform: "ios",
    appVersion: "1.0.0",
  }),
  getMenu: () => ({ categoryVersions: {} }),
  getDeals: () => ({ dealCode: "LANTERN10" }),
  getSettings: () => ({}),
  getPopularItems: () => ({}),
} satisfies Partial<InputFactories>;
