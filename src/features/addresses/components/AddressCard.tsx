import { isInDeliveryZone, type Address } from "@/domain/delivery";
import { useShopSettings } from "@/features/shop";
import { useApiMutation } from "@/providers";
import { Badge, Card, ConfirmationSheet, Icon, IconButton, showToast, Text } from "@/ui";
import { router } from "expo-router";
import Briefcase from "lucide-react-native/icons/briefcase";
import House from "lucide-react-native/icons/house";
import MapPin from "lucide-react-native/icons/map-pin";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { describeDistance } from "../addressDisplay";

const ICONS_BY_LABEL = new Map([
  ["Home", House],
  ["Work", Briefcase],
]);

function DeleteAddressSheet({
  address,
  onClose,
}: {
  address: Address;
  onClose(): void;
}): ReactNode {
  const { mutate, isPending, error } = useApiMutation("deleteAddress", {
    invalidates: ["listAddresses"],
    onSuccess: () => showToast("Address deleted"),
  });
  return (
    <ConfirmationSheet
      title="Delete this address?"
      message={`${address.line1}, ${address.postcode} will be removed. Orders you've already placed won't change.`}
      confirmLabel="Delete address"
      cancelLabel="Keep it"
      isLoading={isPending}
      error={error}
      onConfirm={() => mutate({ id: address.id })}
      onClose={onClose}
    />
  );
}

export function AddressCard({ address }: { address: Address }): ReactNode {
  const { id, label, line1, postcode, notes } = address;
  const settings = useShopSettings();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  return (
    <Card className="gap-1">
      <View className="-mr-1 -mt-1 flex-row items-center">
        <View className="mr-3 h-9 w-9 items-center justify-center rounded-full bg-brand-tint">
          <Icon icon={ICONS_BY_LABEL.get(label) ?? MapPin} size={18} color="brand" />
        </View>
        <Text role="heading" variant="bodyStrong" numberOfLines={2} className="flex-1">
          {label}
        </Text>
        <IconButton
          icon={Pencil}
          size="compact"
          label={`Edit ${label}`}
          onPress={() => router.navigate(`/address/${id}`)}
        />
        <IconButton
          icon={Trash}
          size="compact"
          label={`Delete ${label}`}
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </View>
      <Text>{`${line1}, ${postcode}`}</Text>
      {notes ? <Text variant="small" color="muted" numberOfLines={2}>{`“${notes}”`}</Text> : null}
      <View className="mt-1.5 flex-row">
        {isInDeliveryZone(settings, address) ? (
          <Badge
            tone="success"
            label={`In our delivery area · ${describeDistance(address, settings)}`}
          />
        ) : (
          <Badge tone="warning" label="Outside our delivery area" />
        )}
      </View>
      {isDeleteSheetOpen && (
        <DeleteAddressSheet address={address} onClose={() => setIsDeleteSheetOpen(false)} />
      )}
    </Card>
  );
}
