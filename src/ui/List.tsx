// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- This is the wrapper.
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useLayoutEffect, useRef, type ReactNode, type Ref } from "react";
import { View, type ViewProps } from "react-native";

/** How far beyond the viewport rows are rendered, in points. */
const DRAW_DISTANCE = 150;

/**
 * A layout event can arrive after the data has shrunk, and FlashList then throws on the row's old
 * index (https://github.com/Shopify/flash-list/issues/2291). This cell calls only the handler of
 * its current index, and none once it is unmounted.
 */
function ListCell({ onLayout, ...props }: ViewProps): ReactNode {
  const currentLayoutHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentLayoutHandler.current = onLayout;
    return () => {
      currentLayoutHandler.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => currentLayoutHandler.current?.(event)} />;
}

/** A virtualised list. Use it instead of `FlashList`. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return <FlashList drawDistance={DRAW_DISTANCE} CellRendererComponent={ListCell} {...props} />;
}
