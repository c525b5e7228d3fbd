import { isInDeliveryZone, OUT_OF_ZONE_MESSAGE } from "@/domain/delivery";
import { useShopSettings } from "@/features/shop";
import { ListRow, Notice, Skeleton, SkeletonBlock, useAnnouncement } from "@/ui";
import { router } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useState, type ReactNode } from "react";
import { describeAddress } from "../addressDisplay";
import { useAddressesQuery, useSelectedAddress } from "../hooks/useAddresses";
import { AddressPickerSheet } from "./AddressPickerSheet";

/** Checkout's address row, for a `ListCard`. */
export function DeliveryAddressRow(): ReactNode {
  const { data: addresses, error, refetch } = useAddressesQuery();
  const address = useSelectedAddress();
  const settings = useShopSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isOutsideZone = address !== null && !isInDeliveryZone(settings, address);
  useAnnouncement(isOutsideZone ? OUT_OF_ZONE_MESSAGE : undefined);

  if (!addresses && error) {
    return (
      <ListRow
        icon={MapPin}
        title="We couldn't load your addresses"
        subtitle="Tap to try again"
        subtitleColor="danger"
        onPress={refetch}
      />
    );
  }
  if (!addresses) {
    return (
      <Skeleton className="gap-2 py-3.5">
        <SkeletonBlock className="h-4 w-24" />
        <SkeletonBlock className="h-3.5 w-56" />
      </Skeleton>
    );
  }
  if (!address) {
    return (
      <ListRow
        icon={MapPin}
        title="Add a delivery address"
        subtitle="We'll check that we deliver to you"
        onPress={() => router.navigate("/address/new")}
      />
    );
  }
  return (
    <>
      <ListRow
        icon={MapPin}
        title={address.label}
        subtitle={describeAddress(address, settings)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isOutsideZone && (
        <Notice tone="warning" icon={MapPinOff} message={OUT_OF_ZONE_MESSAGE} className="mb-3" />
      )}
      {isPickerOpen && (
        <AddressPickerSheet
          addresses={addresses}
          selectedId={address.id}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
