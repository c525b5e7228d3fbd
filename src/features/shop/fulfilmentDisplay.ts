import type { Fulfilment } from "@/domain/fields";
import type { LucideIcon } from "lucide-react-native";
import Bike from "lucide-react-native/icons/bike";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";

export const FULFILMENT_DISPLAY: Record<Fulfilment, { label: string; icon: LucideIcon }> = {
  delivery: { label: "Delivery", icon: Bike },
  collection: { label: "Collection", icon: ShoppingBag },
};
