export { ItemDetailScreen as default } from "@/features/menu";
