import type { Maps } from "@/services/maps";

export function createFakeMaps(overrides: Partial<Maps> = {}): Maps {
  return {
    bundledTiles: new Map(),
    bundledAttribution: { summary: "© Bundled tiles", notice: "Bundled data notice.", links: [] },
    mapboxToken: null,
    NativeMapView: null,
    ...overrides,
  };
}
