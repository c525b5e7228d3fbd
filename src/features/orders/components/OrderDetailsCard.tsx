import { formatAllergens } from "@/domain/allergens";
import type { Order } from "@/domain/orders";
import { formatShopAddress } from "@/domain/receipts";
import { capitaliseFirstLetter } from "@/domain/text";
import { useShopSettings } from "@/features/shop";
import { ListCard, ListRow } from "@/ui";
import MapPin from "lucide-react-native/icons/map-pin";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import Store from "lucide-react-native/icons/store";
import type { ReactNode } from "react";

export function OrderDetailsCard({ order }: { order: Order }): ReactNode {
  const settings = useShopSettings();
  const address = order.addressSnapshot;
  return (
    <ListCard>
      {address ? (
        <ListRow
          icon={MapPin}
          title={`${address.line1}, ${address.postcode}`}
          subtitle={address.notes || "Delivery address"}
        />
      ) : (
        <ListRow
          icon={Store}
          title="Collection from Lantern Lane"
          subtitle={formatShopAddress(settings)}
        />
      )}
      {order.allergies.length > 0 && (
        <ListRow
          icon={ShieldAlert}
          title="Your allergies"
          subtitle={capitaliseFirstLetter(formatAllergens(order.allergies))}
        />
      )}
    </ListCard>
  );
}
