export { StaffTabs as default } from "@/features/shell";
