export type Geolocation = object;

export function createGeolocation(): Geolocation {
  return {};
}
