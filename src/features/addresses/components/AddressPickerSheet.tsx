import { isInDeliveryZone, type Address } from "@/domain/delivery";
import { useShopSettings } from "@/features/shop";
import { setSelectedAddressId } from "@/stores";
import { ChoiceRow, Sheet, TextButton } from "@/ui";
import { router, type Href } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { describeAddress } from "../addressDisplay";
import { AddAddressButton } from "./AddAddressButton";

type Props = { addresses: Address[]; selectedId: string; onClose(): void };

export function AddressPickerSheet({ addresses, selectedId, onClose }: Props): ReactNode {
  const settings = useShopSettings();

  function handleSelect(addressId: string): void {
    setSelectedAddressId(addressId);
    onClose();
  }

  function openScreen(href: Href): void {
    onClose();
    router.navigate(href);
  }

  return (
    <Sheet title="Deliver to" onClose={onClose}>
      <View role="radiogroup" aria-label="Saved addresses" className="gap-2">
        {addresses.map((address) => {
          const isInZone = isInDeliveryZone(settings, address);
          const description = describeAddress(address, settings);
          return (
            <ChoiceRow
              key={address.id}
              role="radio"
              label={address.label}
              description={isInZone ? description : `${description}\nOutside our delivery area`}
              descriptionColor={isInZone ? "muted" : "warning"}
              isChecked={address.id === selectedId}
              onPress={() => handleSelect(address.id)}
            />
          );
        })}
      </View>
      <View className="gap-1">
        <AddAddressButton
          variant="secondary"
          addressCount={addresses.length}
          onPress={() => openScreen("/address/new")}
        />
        <TextButton label="Edit saved addresses" onPress={() => openScreen("/addresses")} />
      </View>
    </Sheet>
  );
}
