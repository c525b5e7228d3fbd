import { formatPhoneNumber } from "@/domain/accounts";
import type { Order } from "@/domain/orders";
import { dialPhoneNumber, FULFILMENT_DISPLAY } from "@/features/shop";
import { ListCard, ListRow, showToast } from "@/ui";
import { openURL } from "expo-linking";
import MapPin from "lucide-react-native/icons/map-pin";
import Phone from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";
import { Platform } from "react-native";

function openMapsApp(address: string): void {
  const scheme = Platform.OS === "ios" ? "maps" : "geo";
  openURL(`${scheme}:0,0?q=${encodeURIComponent(address)}`).catch(() =>
    showToast("This device has no maps app."),
  );
}

export function CustomerCard({ order }: { order: Order }): ReactNode {
  const { addressSnapshot, contactName, phone } = order;
  const fulfilment = FULFILMENT_DISPLAY[order.fulfilment];
  const address = addressSnapshot && `${addressSnapshot.line1}, ${addressSnapshot.postcode}`;
  return (
    <ListCard>
      {address ? (
        <ListRow
          icon={MapPin}
          title={address}
          subtitle={addressSnapshot.notes || fulfilment.label}
          onPress={() => openMapsApp(address)}
        />
      ) : (
        <ListRow icon={fulfilment.icon} title={fulfilment.label} />
      )}
      {phone !== "" && (
        <ListRow
          icon={Phone}
          title={`${contactName} · ${formatPhoneNumber(phone)}`}
          subtitle="Call customer"
          onPress={() => dialPhoneNumber(phone)}
        />
      )}
    </ListCard>
  );
}
