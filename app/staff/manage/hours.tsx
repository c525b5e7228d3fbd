export { OpeningHoursScreen as default } from "@/features/staff-settings";
