export { SettingsScreen as default } from "@/features/staff-settings";
