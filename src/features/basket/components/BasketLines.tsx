import type { StoredBasketLine } from "@/domain/basket";
import type { MenuIndex } from "@/domain/menu";
import { MOTION_DURATION_MS } from "@/ui";
import { useDeferredValue, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";
import { BasketLineRow } from "./BasketLineRow";

const INITIAL_ROW_COUNT = 12;
export const LAYOUT_TRANSITION = LinearTransition.duration(MOTION_DURATION_MS);

type Props = { lines: StoredBasketLine[]; menuIndex: MenuIndex };

export function BasketLines({ lines, menuIndex }: Props): ReactNode {
  // The first render fills the viewport, and a background render adds the remaining rows.
  const maxRowCount = useDeferredValue(Infinity, INITIAL_ROW_COUNT);
  return (
    <View role="list" aria-label="Dishes in your basket" className="gap-2">
      {lines.slice(0, maxRowCount).map((line) => (
        <Animated.View key={line.id} layout={LAYOUT_TRANSITION}>
          <BasketLineRow line={line} menuIndex={menuIndex} />
        </Animated.View>
      ))}
    </View>
  );
}
