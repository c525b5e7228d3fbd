import { isOrderLive, type Order } from "@/domain/orders";
import { formatRelativeTime } from "@/domain/schedule";
import { useNow, useShopSettings } from "@/features/shop";
import { AmountRow, ScreenBody, Section } from "@/ui";
import type { ReactNode } from "react";
import { getStaffStatusLabel } from "../../orderDisplay";
import { NextStepButton } from "../NextStepButton";
import { AllergyPanel } from "./AllergyPanel";
import { CustomerCard } from "./CustomerCard";
import { KitchenLinesCard } from "./KitchenLinesCard";
import { OrderActionList, type OrderSheetName } from "./OrderActionList";
import { OwedAmountNotice, ScheduleNotice, StatusNotice } from "./OrderNotices";

function StatusHistory({ order }: { order: Order }): ReactNode {
  const now = useNow();
  const { timezone } = useShopSettings();
  return (
    <Section title="Timeline">
      {order.statusHistory.map(({ status, at }) => (
        <AmountRow
          key={status}
          color="muted"
          label={status === "placed" ? "Placed" : getStaffStatusLabel({ ...order, status })}
          amount={formatRelativeTime(at, now, timezone)}
        />
      ))}
    </Section>
  );
}

type Props = {
  order: Order;
  onOpenSheet(sheetName: OrderSheetName): void;
  onRefresh(): Promise<unknown>;
};

/** The detail of an order in any status after `placed`. */
export function AnsweredOrderView({ order, onOpenSheet, onRefresh }: Props): ReactNode {
  return (
    <ScreenBody
      onRefresh={onRefresh}
      footer={isOrderLive(order) && <NextStepButton order={order} variant="primary" />}
    >
      <StatusNotice order={order} />
      <OwedAmountNotice order={order} />
      <AllergyPanel allergies={order.allergies} />
      <ScheduleNotice order={order} />
      <KitchenLinesCard order={order} />
      <CustomerCard order={order} />
      <OrderActionList order={order} onOpenSheet={onOpenSheet} />
      <StatusHistory order={order} />
    </ScreenBody>
  );
}
