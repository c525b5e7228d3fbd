import type { Category } from "@/domain/menu";
import { Chip } from "@/ui";
import { useEffect, useRef, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

/** Keeps part of the previous chip in view, to show that the row scrolls. */
const SELECTED_CHIP_INSET = 96;

type Props = {
  categories: Category[];
  /** When omitted, the chips are plain buttons. */
  selectedCategoryId?: string;
  onSelect(categoryId: string): void;
};

export function CategoryChips({ categories, selectedCategoryId, onSelect }: Props): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const chipOffsets = useRef(new Map<string | undefined, number>());
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const chipOffset = chipOffsets.current.get(selectedCategoryId) ?? 0;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, chipOffset - SELECTED_CHIP_INSET),
      animated: !isMotionReduced,
    });
  }, [selectedCategoryId, isMotionReduced]);

  return (
    <View role="group" aria-label="Categories">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {categories.map(({ id, name }) => (
          <Chip
            key={id}
            role={selectedCategoryId ? "radio" : "button"}
            label={name}
            isSelected={id === selectedCategoryId}
            onPress={() => onSelect(id)}
            onLayout={({ nativeEvent }) => chipOffsets.current.set(id, nativeEvent.layout.x)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
