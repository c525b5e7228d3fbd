export { AddressEditorScreen } from "./AddressEditorScreen";
export { DeliveryAddressRow } from "./components/DeliveryAddressRow";
export { ZoneMap } from "./components/ZoneMap";
export { useAddressesQuery, useSelectedAddress } from "./hooks/useAddresses";
export { SavedAddressesScreen } from "./SavedAddressesScreen";
