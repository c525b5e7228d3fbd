export { CardListSkeleton as default } from "@/ui";
