import { useBasketStore } from "@/stores";
import { Button, EmptyState, ScreenBody } from "@/ui";
import { router } from "expo-router";
import Soup from "lucide-react-native/icons/soup";
import type { ReactNode } from "react";

export function EmptyBasket(): ReactNode {
  const dealCode = useBasketStore((state) => state.dealCode);
  const codeReminder = dealCode === null ? "" : ` We've kept ${dealCode} for you.`;
  return (
    // In the footer, the button is clear of the Undo toast at every screen height.
    <ScreenBody
      isEdgeToEdge
      footer={<Button label="Browse the menu" onPress={() => router.dismissTo("/menu")} />}
    >
      <EmptyState
        icon={Soup}
        title="Your basket is empty"
        message={`Pick something from the menu and we'll fire up the wok.${codeReminder}`}
      />
    </ScreenBody>
  );
}
