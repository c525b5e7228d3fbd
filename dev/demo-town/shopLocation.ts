export const DEMO_SHOP_LOCATION = {
  addressLine: "12 Lantern Lane",
  postcode: "LW1 1AA",
  coordinates: { lat: 52.5, lng: -1 },
};
