import type { Address } from "@/domain/delivery";
import { useIsDeliveryOffered } from "@/features/shop";
import {
  CardListSkeleton,
  ConnectivityBanner,
  EmptyState,
  Notice,
  Screen,
  ScreenBody,
  StackHeader,
} from "@/ui";
import { router } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { AddAddressButton } from "./components/AddAddressButton";
import { AddressCard } from "./components/AddressCard";
import { AddressesLoader } from "./components/AddressesLoader";
import { CollectionOnlyState } from "./components/CollectionOnlyState";
import { useAddressesQuery } from "./hooks/useAddresses";

function openNewAddress(): void {
  router.navigate("/address/new");
}

function AddressList({ addresses }: { addresses: Address[] }): ReactNode {
  const { refetch } = useAddressesQuery();
  const isDeliveryOffered = useIsDeliveryOffered();

  if (addresses.length === 0) {
    if (!isDeliveryOffered) return <CollectionOnlyState />;
    return (
      <EmptyState
        icon={MapPin}
        title="No saved addresses"
        message="Add one to see if we deliver to you, and to check out faster."
        action={{ label: "Add an address", onPress: openNewAddress }}
      />
    );
  }

  const footer = isDeliveryOffered && (
    <AddAddressButton variant="primary" addressCount={addresses.length} onPress={openNewAddress} />
  );
  return (
    <ScreenBody footer={footer} onRefresh={refetch}>
      <ConnectivityBanner message="Changes need a connection." />
      {!isDeliveryOffered && <Notice message="We're taking collection orders only for now." />}
      {addresses.map((address) => (
        <AddressCard key={address.id} address={address} />
      ))}
    </ScreenBody>
  );
}

export function SavedAddressesScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Saved addresses" fallbackHref="/account" />
      <AddressesLoader skeleton={<CardListSkeleton />}>
        {(addresses) => <AddressList addresses={addresses} />}
      </AddressesLoader>
    </Screen>
  );
}
