export { OrderTrackingScreen as default } from "@/features/orders";
