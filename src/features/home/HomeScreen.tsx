import { BasketBar, BasketBarSpacer, SavedMenuBanner } from "@/features/menu";
import { ActiveOrderCards, ReorderCard } from "@/features/orders";
import { Screen, ScreenBody } from "@/ui";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { DealCarousel } from "./components/DealCarousel";
import { Hero } from "./components/Hero";
import { MenuHighlights } from "./components/MenuHighlights";
import { ShopCard } from "./components/ShopCard";

export function HomeScreen(): ReactNode {
  const queryClient = useQueryClient();
  return (
    <Screen isEdgeToEdge>
      <ScreenBody isEdgeToEdge onRefresh={() => queryClient.invalidateQueries()}>
        <Hero />
        <View className="gap-3.5 px-4">
          <ShopCard />
          <SavedMenuBanner />
          <ActiveOrderCards />
          <ReorderCard />
          <DealCarousel />
          <View className="-mx-4">
            <MenuHighlights />
          </View>
        </View>
        <BasketBarSpacer />
      </ScreenBody>
      <BasketBar />
    </Screen>
  );
}
