import type { StoredBasketLine } from "@/domain/basket";
import type { MenuIndex } from "@/domain/menu";
import { MOTION_DURATION_MS } from "@/ui";
import { useDeferredValue, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";
import { BasketLineRow } from "./BasketLineRow";

const VIEWPORT_ROW_COUNT = 12;
export const LAYOUT_TRANSITION = LinearTransition.duration(MOTION_DURATION_MS);

type RowProps = { line: StoredBasketLine; menuIndex: MenuIndex; isAnimated: boolean };

function AnimatedRow({ line, menuIndex, isAnimated }: RowProps): ReactNode {
  return (
    <Animated.View layout={isAnimated ? LAYOUT_TRANSITION : undefined}>
      <BasketLineRow line={line} menuIndex={menuIndex} />
    </Animated.View>
  );
}

type Props = { lines: StoredBasketLine[]; menuIndex: MenuIndex };

export function BasketLines({ lines, menuIndex }: Props): ReactNode {
  // The first render fills the viewport, and a background render adds the remaining rows.
  const maxRowCount = useDeferredValue(Infinity, VIEWPORT_ROW_COUNT);
  // A removal starts one transition for every row below it, which is too slow in a long list.
  const isAnimated = lines.length <= VIEWPORT_ROW_COUNT;
  return (
    <View role="list" aria-label="Dishes in your basket" className="gap-3.5">
      {lines.slice(0, maxRowCount).map((line) => (
        <AnimatedRow key={line.id} line={line} menuIndex={menuIndex} isAnimated={isAnimated} />
      ))}
    </View>
  );
}
