import { canMeetSlot } from "@/domain/board";
import { suggestReadyAt, type Order } from "@/domain/orders";
import { useNow } from "@/features/shop";
import { Button, Checkbox, ScreenBody, Text } from "@/ui";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useOrderAcceptance } from "../../hooks/useOrderAcceptance";
import { useReadyTimeForm } from "../../hooks/useReadyTimeForm";
import { AllergyPanel } from "./AllergyPanel";
import { CustomerCard } from "./CustomerCard";
import { KitchenLinesCard } from "./KitchenLinesCard";
import { ScheduleNotice } from "./OrderNotices";
import { ReadyTimePicker } from "./ReadyTimePicker";

const ASAP_PRESET_MINUTES = [10, 15, 20, 25, 30, 45, 60];
const SLOT_PRESET_MINUTES = [0, 10, 15, 20, 30];

function listAsapPresets(prepMinutes: number): number[] {
  return [...new Set([...ASAP_PRESET_MINUTES, prepMinutes])].sort(
    (first, second) => first - second,
  );
}

type Props = { order: Order; onAccepted(): void; onReject(): void };

/** The detail of a `placed` order. */
export function NewOrderView({ order, onAccepted, onReject }: Props): ReactNode {
  const now = useNow();
  const [allergiesAcknowledged, setAllergiesAcknowledged] = useState(false);
  const { acceptOrder, isPending } = useOrderAcceptance(order, onAccepted);
  const usesSlot = canMeetSlot(order, now);
  const form = useReadyTimeForm({
    order,
    baseTime: usesSlot ? suggestReadyAt(order, now) : null,
    defaultOffsetMinutes: usesSlot ? 0 : order.prepMinutes,
    onSubmit: (readyAt) => acceptOrder({ readyAt, allergiesAcknowledged }),
  });
  const needsAcknowledgement = order.allergies.length > 0 && !allergiesAcknowledged;

  const footer = (
    <>
      {needsAcknowledgement && (
        <Text variant="small" color="muted" className="text-center">
          Tick the allergy box to accept this order.
        </Text>
      )}
      <View className="flex-row gap-3">
        <Button variant="danger" label="Reject" disabled={isPending} onPress={onReject} />
        <Button
          label="Accept order"
          disabled={needsAcknowledgement}
          isLoading={isPending}
          onPress={form.submitForm}
          className="flex-1"
        />
      </View>
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <AllergyPanel allergies={order.allergies}>
        <Checkbox
          label="I've read this and told the kitchen"
          color="danger"
          isChecked={allergiesAcknowledged}
          onChange={setAllergiesAcknowledged}
        />
      </AllergyPanel>
      <ScheduleNotice order={order} />
      <KitchenLinesCard order={order} />
      <CustomerCard order={order} />
      <ReadyTimePicker
        title={usesSlot ? "Ready time" : "Ready in"}
        order={order}
        form={form}
        presetMinutes={usesSlot ? SLOT_PRESET_MINUTES : listAsapPresets(order.prepMinutes)}
      />
    </ScreenBody>
  );
}
