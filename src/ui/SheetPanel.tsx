import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { MOTION_DURATION_MS } from "./theme";

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };
const VERTICAL_MARGIN = 16;

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} className="rounded-t-3xl bg-surface" />;
}

function Handle(): ReactNode {
  return <View className="my-2 h-1 w-10 self-center rounded-full bg-outline" />;
}

export type SheetProps = { title: string; onClose(): void; children: ReactNode };

export function SheetPanel({ title, onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Animated.View exiting={FadeOut.duration(MOTION_DURATION_MS)} style={StyleSheet.absoluteFill}>
      <BottomSheet
        onClose={onClose}
        enablePanDownToClose
        overDragResistanceFactor={0}
        topInset={insets.top + VERTICAL_MARGIN}
        keyboardBlurBehavior="restore"
        animationConfigs={ANIMATION_CONFIG}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            className="w-full max-w-2xl gap-4 self-center px-4"
            style={{ paddingBottom: insets.bottom + VERTICAL_MARGIN }}
          >
            <View className="-mb-2 flex-row items-center gap-3">
              <Text role="heading" variant="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon={X} label="Close" size="compact" onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}
