import { CASH_PAYMENT_STEP, type NextStep } from "@/domain/board";
import { formatPence } from "@/domain/money";
import {
  canMarkCashPaid,
  canTransition,
  canUpdateReadyTime,
  getRefundablePence,
  isOrderInProgress,
  type Order,
} from "@/domain/orders";
import { useSession } from "@/stores";
import { ListCard, ListRow } from "@/ui";
import Banknote from "lucide-react-native/icons/banknote";
import CircleX from "lucide-react-native/icons/circle-x";
import ClockPlus from "lucide-react-native/icons/clock-plus";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import Undo2 from "lucide-react-native/icons/undo-2";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import { useOrderAdvance } from "../../hooks/useOrderAdvance";

export type OrderSheetName = "reject" | "readyTime" | "refund" | "noShow" | "cancel";

const UNPAID_COLLECTION_STEP: NextStep = {
  label: "Collected, not paid yet",
  status: "completed",
  marksCashPaid: false,
};

type Props = { order: Order; onOpenSheet(sheetName: OrderSheetName): void };

/** The actions other than the next step. Renders nothing when the order allows none. */
export function OrderActionList({ order, onOpenSheet }: Props): ReactNode {
  const isManager = useSession()?.role === "manager";
  const { advanceOrder, isPending } = useOrderAdvance(order);
  const canRefund = isManager && getRefundablePence(order) > 0;
  if (!isOrderInProgress(order) && !canRefund) return null;

  const isCashDue = canMarkCashPaid(order);
  const isAwaitingCollection = order.fulfilment === "collection" && order.status === "ready";

  function submitStep(step: NextStep): void {
    if (!isPending) advanceOrder(step);
  }

  return (
    <ListCard>
      {canUpdateReadyTime(order) && !isAwaitingCollection && (
        <ListRow icon={ClockPlus} title="Running late" onPress={() => onOpenSheet("readyTime")} />
      )}
      {isCashDue && isAwaitingCollection && (
        <ListRow
          icon={ShoppingBag}
          title={UNPAID_COLLECTION_STEP.label}
          subtitle="It stays on the board until paid"
          trailing={false}
          onPress={() => submitStep(UNPAID_COLLECTION_STEP)}
        />
      )}
      {isCashDue && (
        <ListRow
          icon={Banknote}
          title={CASH_PAYMENT_STEP.label}
          subtitle={`Tap once you have the ${formatPence(order.totalPence)}`}
          trailing={false}
          onPress={() => submitStep(CASH_PAYMENT_STEP)}
        />
      )}
      {canRefund && (
        <ListRow icon={Undo2} title="Give a refund" onPress={() => onOpenSheet("refund")} />
      )}
      {canTransition(order, "no_show") && (
        <ListRow icon={UserX} title="No-show" color="brand" onPress={() => onOpenSheet("noShow")} />
      )}
      {canTransition(order, "staff_cancellation") && (
        <ListRow
          icon={CircleX}
          title="Cancel order"
          color="brand"
          onPress={() => onOpenSheet("cancel")}
        />
      )}
    </ListCard>
  );
}
