import { isOrderInProgress, isOrderTerminated, type Order } from "@/domain/orders";
import { describeRefund } from "@/domain/receipts";
import { CallShopButton, useNow, useShopSettings } from "@/features/shop";
import { ConnectivityBanner, Notice, ScreenBody } from "@/ui";
import Clock from "lucide-react-native/icons/clock";
import CreditCard from "lucide-react-native/icons/credit-card";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { View } from "react-native";
import { describeDelay } from "../trackingText";
import { CancelOrderButton } from "./CancelOrderButton";
import { EtaCard } from "./EtaCard";
import { OrderDetailsCard } from "./OrderDetailsCard";
import { OrderSummaryCard } from "./OrderSummaryCard";
import { OrderTimeline } from "./OrderTimeline";
import { OutcomeCard } from "./OutcomeCard";
import { ReorderButton } from "./ReorderButton";

function ProgressSummary({ order }: { order: Order }): ReactNode {
  const now = useNow();
  const { timezone } = useShopSettings();
  const delay = describeDelay(order, now, timezone);
  return (
    <>
      <EtaCard order={order} />
      {delay && <Notice tone="warning" icon={Clock} {...delay} />}
      {order.refundedPence > 0 && (
        <Notice tone="success" icon={Undo2} message={describeRefund(order, order.refundedPence)} />
      )}
      {order.paymentStatus === "authorised" && (
        <Notice icon={CreditCard} message="We only charge you once we accept." />
      )}
    </>
  );
}

type Props = { order: Order; onRefresh(): Promise<unknown> };

export function TrackingContent({ order, onRefresh }: Props): ReactNode {
  const isCompleted = order.status === "completed";
  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <CallShopButton className="grow" />
      <CancelOrderButton order={order} />
      {(isCompleted || isOrderTerminated(order)) && (
        <ReorderButton order={order} className="grow" />
      )}
    </View>
  );
  return (
    <ScreenBody footer={footer} onRefresh={onRefresh}>
      <ConnectivityBanner message="Showing the last update." />
      {isCompleted || isOrderInProgress(order) ? (
        <ProgressSummary order={order} />
      ) : (
        <OutcomeCard order={order} />
      )}
      {order.placedAt !== null && <OrderTimeline order={order} />}
      <OrderSummaryCard order={order} />
      <OrderDetailsCard order={order} />
    </ScreenBody>
  );
}
