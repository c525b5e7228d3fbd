import type { PostcodeArea } from "../../functions/src/geocoding/postcodeArea";
import { DEMO_SHOP_LOCATION } from "./shopLocation";

export const demoPostcodeArea: PostcodeArea = {
  bounds: { centre: DEMO_SHOP_LOCATION.coordinates, radiusM: 5000 },
};
