import type { Maps } from "@/services/maps";

export function createFakeMaps(): Maps {
  return {};
}
