import type { Address } from "@/domain/delivery";
import { useIsDeliveryOffered } from "@/features/shop";
import { EmptyState, Screen, Skeleton, SkeletonBlock, StackHeader } from "@/ui";
import { randomUUID } from "expo-crypto";
import { router, useLocalSearchParams } from "expo-router";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useState, type ReactNode } from "react";
import { AddressesLoader } from "./components/AddressesLoader";
import { AddressForm } from "./components/AddressForm";
import { CollectionOnlyState } from "./components/CollectionOnlyState";
import { PRESET_LABELS } from "./components/LabelField";

function EditorSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-6 px-4 pt-1">
      <SkeletonBlock className="h-60" />
      <SkeletonBlock className="h-14" />
      <SkeletonBlock className="h-14" />
      <SkeletonBlock className="h-24" />
    </Skeleton>
  );
}

function NewAddressForm({ addresses }: { addresses: Address[] }): ReactNode {
  // One id for every attempt, so that a retry after a timeout cannot save a duplicate.
  const [addressId] = useState(() => randomUUID());
  const unusedLabel = PRESET_LABELS.find((preset) =>
    addresses.every(({ label }) => label !== preset),
  );
  const defaultValues = { label: unusedLabel ?? "", line1: "", postcode: "", notes: "" };
  return <AddressForm addressId={addressId} defaultValues={defaultValues} isNew />;
}

function SavedAddressForm({ address }: { address: Address | undefined }): ReactNode {
  if (!address) {
    return (
      <EmptyState
        icon={MapPinOff}
        title="Address not found"
        message="It may have been deleted."
        action={{ label: "See saved addresses", onPress: () => router.dismissTo("/addresses") }}
      />
    );
  }
  const { id, label, line1, postcode, notes } = address;
  return (
    <AddressForm addressId={id} defaultValues={{ label, line1, postcode, notes }} isNew={false} />
  );
}

export function AddressEditorScreen(): ReactNode {
  const { addressId } = useLocalSearchParams<{ addressId: string }>();
  const isDeliveryOffered = useIsDeliveryOffered();
  const isNew = addressId === "new";
  return (
    <Screen>
      <StackHeader title={isNew ? "New address" : "Edit address"} fallbackHref="/addresses" />
      <AddressesLoader skeleton={<EditorSkeleton />}>
        {(addresses) => {
          if (!isDeliveryOffered) return <CollectionOnlyState />;
          if (isNew) return <NewAddressForm addresses={addresses} />;
          return <SavedAddressForm address={addresses.find(({ id }) => id === addressId)} />;
        }}
      </AddressesLoader>
    </Screen>
  );
}
