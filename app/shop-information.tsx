export { ShopInformationScreen as default } from "@/features/account";
