import { useBasketStore } from "@/stores";
import { EmptyState, ScreenBody } from "@/ui";
import { router } from "expo-router";
import Soup from "lucide-react-native/icons/soup";
import type { ReactNode } from "react";

export function EmptyBasket(): ReactNode {
  const dealCode = useBasketStore((state) => state.dealCode);
  const codeReminder = dealCode === null ? "" : ` We've kept ${dealCode} for you.`;
  return (
    <ScreenBody isEdgeToEdge>
      <EmptyState
        icon={Soup}
        title="Your basket is empty"
        message={`Pick something from the menu and we'll fire up the wok.${codeReminder}`}
        action={{ label: "Browse the menu", onPress: () => router.dismissTo("/menu") }}
      />
    </ScreenBody>
  );
}
