import type { Geolocation } from "@/services/geolocation";

export function createFakeGeolocation(): Geolocation {
  return {};
}
