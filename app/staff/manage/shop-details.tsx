export { ShopDetailsScreen as default } from "@/features/staff-settings";
