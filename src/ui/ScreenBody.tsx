import { clsx } from "clsx";
import { useState, type ReactNode } from "react";
import { RefreshControl, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePullToRefresh } from "./usePullToRefresh";

/** Room under a focused field for its hint or error. */
const FOCUSED_FIELD_MARGIN = 56;

type Props = {
  children: ReactNode;
  /** The screen's main action. It stays at the bottom edge, and above the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
  /** Omits the padding at the top and sides. */
  isEdgeToEdge?: boolean;
};

/** The scrolling part of a screen. It keeps the focused field clear of the keyboard and footer. */
export function ScreenBody({
  children,
  footer,
  onRefresh,
  isEdgeToEdge = false,
}: Props): ReactNode {
  const { top: topInset, bottom: bottomInset } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottomInset }}
        refreshControl={
          onRefresh && (
            <RefreshControl {...refreshProps} progressViewOffset={isEdgeToEdge ? topInset : 0} />
          )
        }
        tabIndex={0}
      >
        <View className={clsx("grow gap-4 pb-6", !isEdgeToEdge && "px-4 pt-1")}>{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            className="border-t border-border bg-background"
            style={{ paddingBottom: bottomInset }}
          >
            <View
              className="gap-2 px-4 py-3"
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}
