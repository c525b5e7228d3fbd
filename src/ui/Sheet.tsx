import { Portal, PortalProvider } from "@gorhom/portal";
import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useId, useState, type ReactNode } from "react";
import { BackHandler, Keyboard, Platform, View } from "react-native";
import { create } from "zustand";
import { SheetPanel, type SheetProps } from "./SheetPanel";
import { hideToast } from "./Toast";

const useSheetStore = create(() => ({ openSheetCount: 0 }));

function changeOpenSheetCount(difference: number): void {
  useSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + difference }));
}

/** Renders every `Sheet` above `children`, and hides `children` from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const hasOpenSheet = useSheetStore(({ openSheetCount }) => openSheetCount > 0);
  return (
    <PortalProvider>
      <View
        // Otherwise view flattening would detach the native navigator whenever these props change.
        collapsable={false}
        accessibilityElementsHidden={hasOpenSheet}
        importantForAccessibility={hasOpenSheet ? "no-hide-descendants" : "auto"}
        className="flex-1"
      >
        {children}
      </View>
    </PortalProvider>
  );
}

function ModalSheet(props: SheetProps): ReactNode {
  const { onClose } = props;

  useEffect(() => {
    Keyboard.dismiss();
    hideToast();
    changeOpenSheetCount(1);
    return () => changeOpenSheetCount(-1);
  }, []);

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  // Portal adds no key, so a sheet that replaces a dismissed one would inherit its closed state.
  const panelKey = useId();
  return (
    <Portal>
      <SheetPanel key={panelKey} {...props} />
    </Portal>
  );
}

/**
 * A bottom sheet that is open while it is mounted: `{isOpen && <Sheet … />}`.
 * `children` render above the navigator, so they cannot use a screen's navigation hooks. They also
 * update one commit late, so the state of a text field must live in a component inside the sheet.
 */
export function Sheet(props: SheetProps): ReactNode {
  // A notification or a link can open another screen, which the sheet must not cover.
  const [hasLostFocus, setHasLostFocus] = useState(false);
  useFocusEffect(
    useCallback(() => {
      setHasLostFocus(false);
      return () => setHasLostFocus(true);
    }, []),
  );
  return hasLostFocus ? null : <ModalSheet {...props} />;
}
