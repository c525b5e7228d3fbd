export { SetupScreen as default } from "@/features/staff-settings";
