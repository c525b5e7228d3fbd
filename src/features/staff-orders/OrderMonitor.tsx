import { useNotificationPrompt } from "@/features/notifications";
import { useKeepAwake } from "expo-keep-awake";
import { usePathname } from "expo-router";
import { useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { ConnectionAlert } from "./components/alerts/ConnectionAlert";
import { CancellationAlert, CookingDueAlert, NewOrderAlert } from "./components/alerts/OrderAlerts";
import { useBoardAlerts } from "./hooks/useBoardAlerts";
import { useBoardPolling } from "./hooks/useBoardQuery";
import { useRepeatingSound } from "./hooks/useRepeatingSound";
import { BOARD_PATH, openOrder } from "./navigation";

/** Wraps every staff screen: polls the live orders, and sounds and shows their alerts. */
export function OrderMonitor({ children }: PropsWithChildren): ReactNode {
  useBoardPolling();
  // Deactivation rejects on Android once the activity is destroyed.
  useKeepAwake("staff-mode", { suppressDeactivateWarnings: true });
  const promptForNotifications = useEffectEvent(useNotificationPrompt());
  useEffect(() => {
    promptForNotifications();
  }, []);

  const { isPollFailing, newOrders, cancelledOrders, cookingDueOrders } = useBoardAlerts();
  // Without a connection a new order cannot be answered, so nothing could stop its alert.
  const hasAnswerableOrder = newOrders.length > 0 && !isPollFailing;
  useRepeatingSound("newOrder", hasAnswerableOrder || cookingDueOrders.length > 0);
  useRepeatingSound("cancellation", cancelledOrders.length > 0);

  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const isNewOrderOnScreen =
    pathname === BOARD_PATH || newOrders.some(({ id }) => pathname.endsWith(id));
  const showsNewOrderAlert = hasAnswerableOrder && !isNewOrderOnScreen;
  const hasBanner =
    isPollFailing || showsNewOrderAlert || cancelledOrders.length + cookingDueOrders.length > 0;

  return (
    <View className="flex-1 bg-background">
      {hasBanner && (
        <View
          className="gap-2 px-4 pt-2"
          style={{ marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right }}
        >
          {isPollFailing && <ConnectionAlert />}
          <CancellationAlert orders={cancelledOrders} />
          <CookingDueAlert orders={cookingDueOrders} />
          {/* The order opens above the current screen, so a form there keeps its values. */}
          {showsNewOrderAlert && <NewOrderAlert orders={newOrders} onView={openOrder} />}
        </View>
      )}
      {/* The banners already clear the status bar. */}
      <SafeAreaInsetsContext value={hasBanner ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}
