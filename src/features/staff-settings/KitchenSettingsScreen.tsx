import type { CallInput } from "@/domain/api";
import type { MergeRules } from "@/domain/revisions";
import { SLOT_INTERVAL_MINUTES } from "@/domain/schedule";
import { kitchenSettingsSchema, type ShopSettings } from "@/domain/settings";
import { FormNumberField } from "@/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { SettingsForm } from "./components/SettingsForm";
import { SettingsPage } from "./components/SettingsPage";

const MERGE_RULES: MergeRules<CallInput<"updateKitchenSettings">> = {
  changeFormatters: {
    prepMinutes: (next) => `Preparation time: ${next.prepMinutes} min`,
    maxOrdersPerSlot: (next) => `Orders per time slot: ${next.maxOrdersPerSlot ?? "no limit"}`,
    autoRejectMinutes: (next) => `Reject unanswered orders after ${next.autoRejectMinutes} min`,
  },
};

function KitchenSettingsForm({ settings }: { settings: ShopSettings }): ReactNode {
  const { prepMinutes, maxOrdersPerSlot, autoRejectMinutes, revisions } = settings;
  const storedInput = {
    revision: revisions.kitchen,
    prepMinutes,
    maxOrdersPerSlot,
    autoRejectMinutes,
  };
  const form = useForm({
    mode: "onTouched",
    resolver: zodResolver(kitchenSettingsSchema),
    defaultValues: storedInput,
  });

  return (
    <SettingsForm
      callName="updateKitchenSettings"
      form={form}
      storedInput={storedInput}
      mergeRules={MERGE_RULES}
      savedMessage="Kitchen settings saved"
    >
      <FormNumberField
        control={form.control}
        name="prepMinutes"
        format="integer"
        label="Preparation time"
        suffix="minutes"
        hint="How long an order usually takes. You still choose a ready time for each one."
      />
      <FormNumberField
        control={form.control}
        name="maxOrdersPerSlot"
        format="integer"
        label="Orders per time slot"
        placeholder="No limit"
        hint={`The most scheduled orders in each ${SLOT_INTERVAL_MINUTES}-minute slot. Leave it empty for no limit.`}
      />
      <FormNumberField
        control={form.control}
        name="autoRejectMinutes"
        format="integer"
        label="Reject unanswered orders after"
        suffix="minutes"
        hint="The customer is told and pays nothing. A scheduled order waits until it's due to be cooked."
      />
    </SettingsForm>
  );
}

export function KitchenSettingsScreen(): ReactNode {
  return (
    <SettingsPage title="Kitchen">
      {({ settings }) => <KitchenSettingsForm settings={settings} />}
    </SettingsPage>
  );
}
