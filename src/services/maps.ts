export type Maps = object;

export function createMaps(): Maps {
  return {};
}
