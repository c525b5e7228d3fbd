export * from "./mapTiles";
export * from "./mapViewport";
export * from "./postcodes";
export * from "./savedAddresses";
export * from "./schemas";
export * from "./zone";
