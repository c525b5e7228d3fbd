import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import X from "lucide-react-native/icons/x";
import { useEffect, type ReactNode } from "react";
import { BackHandler, Keyboard, Platform, StyleSheet, View } from "react-native";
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

type Props = { title: string; onClose(): void; children: ReactNode };

/**
 * A bottom sheet that is open while it is mounted: `{isOpen && <Sheet … />}`.
 * `children` render above the navigator, so they cannot use a screen's navigation hooks.
 */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const topInset = insets.top + VERTICAL_MARGIN;

  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <Animated.View exiting={FadeOut.duration(MOTION_DURATION_MS)} style={StyleSheet.absoluteFill}>
        <BottomSheet
          onClose={onClose}
          enablePanDownToClose
          overDragResistanceFactor={0}
          topInset={topInset}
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
    </Portal>
  );
}
