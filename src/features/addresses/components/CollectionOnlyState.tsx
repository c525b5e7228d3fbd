import { FULFILMENT_DISPLAY } from "@/features/shop";
import { EmptyState } from "@/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

export function CollectionOnlyState(): ReactNode {
  return (
    <EmptyState
      icon={FULFILMENT_DISPLAY.collection.icon}
      title="Collection only for now"
      message="We're not delivering at the moment, so you won't need an address."
      action={{ label: "Browse the menu", onPress: () => router.dismissTo("/menu") }}
    />
  );
}
