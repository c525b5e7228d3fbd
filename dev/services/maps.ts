import { createMaps, type Maps } from "@/services/maps";

export function createDevMaps(): Maps {
  return createMaps();
}
