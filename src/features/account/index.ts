export { AccountScreen } from "./AccountScreen";
export { DeleteAccountScreen } from "./DeleteAccountScreen";
export { PrivacyScreen } from "./PrivacyScreen";
export { ProfileScreen } from "./ProfileScreen";
export { SavedAllergiesScreen } from "./SavedAllergiesScreen";
export { ShopInformationScreen } from "./ShopInformationScreen";
