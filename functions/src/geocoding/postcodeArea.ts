import type { AreaBounds } from "@/domain/delivery";

/** The postcodes around the shop, bundled with the functions. */
export type PostcodeArea = { bounds: AreaBounds };
