export { ClosedDatesScreen as default } from "@/features/staff-settings";
