import { findTimeError, listSlotOptions, type CheckoutState } from "@/domain/checkout";
import {
  addMinutes,
  formatRelativeDay,
  formatShopTime,
  getLeadTimeMinutes,
  getShopStatus,
} from "@/domain/schedule";
import { FULFILMENT_DISPLAY, ShopStatusNotice } from "@/features/shop";
import { setScheduledFor } from "@/stores";
import { ChoiceRow, ListRow, Sheet } from "@/ui";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { SlotPicker } from "./SlotPicker";

const ASAP_LABEL = "As soon as possible";

type Props = { state: CheckoutState; now: Date };

function formatAsapEstimate({ settings, fulfilment }: CheckoutState, now: Date): string {
  const handoverAt = addMinutes(now, getLeadTimeMinutes(settings, fulfilment));
  return `Around ${formatShopTime(handoverAt, settings.timezone)}`;
}

export function OrderTimeRow({ state, now, onPress }: Props & { onPress(): void }): ReactNode {
  const {
    scheduledFor,
    fulfilment,
    settings: { timezone },
  } = state;
  const isAvailable = findTimeError(state, now) === null;
  if (scheduledFor === null) {
    return (
      <ListRow
        icon={Clock}
        title={isAvailable ? ASAP_LABEL : "Choose a time"}
        subtitle={isAvailable ? formatAsapEstimate(state, now) : "Order up to two days ahead"}
        onPress={onPress}
      />
    );
  }
  return (
    <ListRow
      icon={Clock}
      title={`${formatRelativeDay(scheduledFor, now, timezone)} at ${formatShopTime(scheduledFor, timezone)}`}
      subtitle={isAvailable ? `Scheduled ${fulfilment}` : "No longer available"}
      subtitleColor={isAvailable ? "muted" : "danger"}
      onPress={onPress}
    />
  );
}

export function OrderTimeSheet({ state, now, onClose }: Props & { onClose(): void }): ReactNode {
  const { settings, fulfilment, fullSlots, scheduledFor } = state;
  const slots = listSlotOptions(settings, fulfilment, fullSlots, now);

  function selectTime(instant: string | null): void {
    setScheduledFor(instant);
    onClose();
  }

  return (
    <Sheet title={`${FULFILMENT_DISPLAY[fulfilment].label} time`} onClose={onClose}>
      {getShopStatus(settings, now).isOpen ? (
        <ChoiceRow
          role="radio"
          label={ASAP_LABEL}
          description={formatAsapEstimate(state, now)}
          isChecked={scheduledFor === null}
          onPress={() => selectTime(null)}
        />
      ) : (
        <ShopStatusNotice />
      )}
      <SlotPicker
        slots={slots}
        selectedSlot={slots.find(({ instant }) => instant === scheduledFor)}
        onSelect={selectTime}
      />
    </Sheet>
  );
}
