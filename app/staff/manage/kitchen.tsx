export { KitchenSettingsScreen as default } from "@/features/staff-settings";
