/** Asset ids by the file name that `getTileFileName` returns. */
export type TileImages = ReadonlyMap<string, number>;

export function loadTileImages(context: ReturnType<typeof require.context>): TileImages {
  return new Map(context.keys().map((path) => [path.replace("./", ""), context<number>(path)]));
}
