export { redirectSystemPath } from "@/features/checkout";
