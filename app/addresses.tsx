export { SavedAddressesScreen as default } from "@/features/addresses";
