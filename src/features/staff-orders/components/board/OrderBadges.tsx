import { formatAllergens } from "@/domain/allergens";
import { formatPence } from "@/domain/money";
import type { Order } from "@/domain/orders";
import { capitaliseFirstLetter } from "@/domain/text";
import { Badge } from "@/ui";
import Banknote from "lucide-react-native/icons/banknote";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { getStaffStatusLabel } from "../../orderDisplay";

function PaymentBadge({ order }: { order: Order }): ReactNode {
  const total = formatPence(order.totalPence);
  if (order.owedPence > 0) {
    return <Badge tone="warning" label={`We still owe ${formatPence(order.owedPence)}`} />;
  }
  if (order.refundedPence > 0) {
    return <Badge label={`Refunded ${formatPence(order.refundedPence)}`} />;
  }
  if (order.paymentStatus === "paid") return <Badge tone="success" label="Paid" />;
  if (order.paymentStatus === "cash_due") {
    return <Badge tone="warning" icon={Banknote} label={`Cash due ${total}`} />;
  }
  return <Badge label={`${capitaliseFirstLetter(order.paymentMethod)} ${total}`} />;
}

type Props = { order: Order; slotTime: string | null };

export function OrderBadges({ order, slotTime }: Props): ReactNode {
  const { allergies, status } = order;
  // These statuses share a column with another.
  const showsStatus = status === "preparing" || status === "completed";
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {allergies.length > 0 && (
        <Badge tone="danger" icon={ShieldAlert} label={`Allergy: ${formatAllergens(allergies)}`} />
      )}
      {showsStatus && <Badge tone="info" label={getStaffStatusLabel(order)} />}
      {slotTime !== null && (
        <Badge tone="warning" icon={CalendarClock} label={`Scheduled for ${slotTime}`} />
      )}
      <PaymentBadge order={order} />
    </View>
  );
}
