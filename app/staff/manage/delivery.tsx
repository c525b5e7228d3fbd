export { DeliverySettingsScreen as default } from "@/features/staff-settings";
