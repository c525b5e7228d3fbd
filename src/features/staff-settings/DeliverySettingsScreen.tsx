import type { CallInput } from "@/domain/api";
import { formatDistance, getShopCoordinates, type AreaBounds } from "@/domain/delivery";
import { formatPence } from "@/domain/money";
import type { MergeRules } from "@/domain/revisions";
import {
  deliverySettingsSchema,
  getMaxDeliveryRadiusM,
  type ShopSettings,
} from "@/domain/settings";
import { ChoiceRow, Notice } from "@/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native";
import { DeliveryFields } from "./components/DeliveryFields";
import { SettingsForm } from "./components/SettingsForm";
import { SettingsPage } from "./components/SettingsPage";

const MERGE_RULES: MergeRules<CallInput<"updateDeliverySettings">> = {
  changeFormatters: {
    deliveryEnabled: (next) =>
      next.deliveryEnabled ? "Delivery and collection" : "Collection only",
    deliveryRadiusM: (next) => `Delivery within ${formatDistance(next.deliveryRadiusM)}`,
    deliveryFeePence: (next) => `Delivery fee: ${formatPence(next.deliveryFeePence)}`,
    freeDeliveryOverPence: ({ freeDeliveryOverPence: pence }) =>
      pence === null ? "No free delivery" : `Free delivery from ${formatPence(pence)}`,
    minOrderPence: (next) => `Minimum order: ${formatPence(next.minOrderPence)}`,
    deliveryMinutes: (next) => `Delivery time: ${next.deliveryMinutes} min`,
  },
};

type Props = { settings: ShopSettings; areaBounds: AreaBounds | null };

function DeliveryUnavailableNotice({ settings: { postcode }, areaBounds }: Props): ReactNode {
  if (!areaBounds) {
    return (
      <Notice
        tone="info"
        icon={MapPinOff}
        title="Collection only for now."
        message="Delivery needs a map of the postcodes around your shop, and this app has none yet. Ask whoever set up the app to import your area."
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon={MapPinOff}
      message={
        postcode === ""
          ? "To deliver, add your shop's address first."
          : `We can't find ${postcode} on the delivery map. To deliver, check your postcode and save it again.`
      }
      action={{
        label: "Shop details",
        onPress: () => router.navigate("/staff/manage/shop-details"),
      }}
    />
  );
}

function DeliverySettingsForm({ settings, areaBounds }: Props): ReactNode {
  const shop = getShopCoordinates(settings);
  const maxRadiusM = shop && areaBounds ? getMaxDeliveryRadiusM(shop, areaBounds) : 0;
  const canDeliver = shop !== null && maxRadiusM > 0;
  const storedInput = {
    revision: settings.revisions.delivery,
    // Delivery is preselected until the manager chooses collection only.
    deliveryEnabled: canDeliver && !settings.collectionOnlyConfirmed,
    deliveryRadiusM: Math.min(settings.deliveryRadiusM, canDeliver ? maxRadiusM : Infinity),
    deliveryFeePence: settings.deliveryFeePence,
    freeDeliveryOverPence: settings.freeDeliveryOverPence,
    minOrderPence: settings.minOrderPence,
    deliveryMinutes: settings.deliveryMinutes,
  };
  const form = useForm({
    mode: "onTouched",
    resolver: zodResolver(deliverySettingsSchema),
    defaultValues: storedInput,
  });
  const { value: deliveryEnabled, onChange: setDeliveryEnabled } = useController({
    control: form.control,
    name: "deliveryEnabled",
  }).field;

  function selectCollectionOnly(): void {
    // An invalid value in a hidden field would block saving with no visible error.
    if (!deliverySettingsSchema.safeParse(form.getValues()).success) form.reset();
    setDeliveryEnabled(false);
  }

  return (
    <SettingsForm
      callName="updateDeliverySettings"
      form={form}
      storedInput={storedInput}
      mergeRules={MERGE_RULES}
      savedMessage="Delivery settings saved"
    >
      {!canDeliver && <DeliveryUnavailableNotice settings={settings} areaBounds={areaBounds} />}
      <View role="radiogroup" aria-label="How customers get their food" className="gap-2">
        <ChoiceRow
          role="radio"
          label="Delivery and collection"
          isChecked={deliveryEnabled}
          disabled={!canDeliver}
          onPress={() => setDeliveryEnabled(true)}
        />
        <ChoiceRow
          role="radio"
          label="Collection only"
          isChecked={!deliveryEnabled}
          onPress={selectCollectionOnly}
        />
      </View>
      {canDeliver && deliveryEnabled && (
        <DeliveryFields control={form.control} shop={shop} maxRadiusM={maxRadiusM} />
      )}
    </SettingsForm>
  );
}

export function DeliverySettingsScreen(): ReactNode {
  return (
    <SettingsPage title="Delivery">
      {({ settings, areaBounds }) => (
        // The key restarts the form when the shop is first located, which changes its defaults.
        <DeliverySettingsForm
          key={String(settings.shopLat === null)}
          settings={settings}
          areaBounds={areaBounds}
        />
      )}
    </SettingsPage>
  );
}
