import type { Geolocation } from "@/services/geolocation";
import { DEMO_SHOP_LOCATION } from "../../demo-town/shopLocation";

export function createFakeGeolocation(overrides: Partial<Geolocation> = {}): Geolocation {
  return {
    isPermissionDenied: async () => false,
    requestPermission: async () => true,
    getPosition: async () => DEMO_SHOP_LOCATION.coordinates,
    ...overrides,
  };
}
