export { AddressEditorScreen as default } from "@/features/addresses";
