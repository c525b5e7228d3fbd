import { formatPhoneNumber } from "@/domain/accounts";
import type { AddressSnapshot } from "@/domain/delivery";
import type { Order } from "@/domain/orders";
import { dialPhoneNumber, FULFILMENT_DISPLAY } from "@/features/shop";
import { ListCard, ListRow, showToast } from "@/ui";
import { openURL } from "expo-linking";
import MapPin from "lucide-react-native/icons/map-pin";
import Phone from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { formatDeliveryAddress } from "../../orderDisplay";

function openMapsApp({ line1, postcode }: AddressSnapshot): void {
  const scheme = Platform.OS === "ios" ? "maps" : "geo";
  const query = encodeURIComponent(`${line1}, ${postcode}`);
  openURL(`${scheme}:0,0?q=${query}`).catch(() => showToast("This device has no maps app."));
}

export function CustomerCard({ order }: { order: Order }): ReactNode {
  const { addressSnapshot: address, contactName, phone } = order;
  const fulfilment = FULFILMENT_DISPLAY[order.fulfilment];
  return (
    <ListCard>
      {address ? (
        <ListRow
          icon={MapPin}
          title={formatDeliveryAddress(address)}
          subtitle={address.notes || fulfilment.label}
          onPress={() => openMapsApp(address)}
        />
      ) : (
        <ListRow icon={fulfilment.icon} title={fulfilment.label} />
      )}
      {phone !== "" && (
        <ListRow
          icon={Phone}
          title={contactName}
          subtitle={`Call ${formatPhoneNumber(phone)}`}
          onPress={() => dialPhoneNumber(phone)}
        />
      )}
    </ListCard>
  );
}
