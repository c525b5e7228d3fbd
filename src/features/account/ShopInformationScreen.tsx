import { formatPhoneNumber } from "@/domain/accounts";
import { formatDistance, getShopCoordinates } from "@/domain/delivery";
import { formatShopAddress } from "@/domain/receipts";
import type { ShopSettings } from "@/domain/settings";
import { ZoneMap } from "@/features/addresses";
import { CallShopButton, useIsDeliveryOffered, useShopQuery } from "@/features/shop";
import {
  Card,
  ConnectivityBanner,
  Logo,
  QueryContent,
  Screen,
  ScreenBody,
  Section,
  StackHeader,
  Text,
} from "@/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { WeeklyHours } from "./components/WeeklyHours";

function ContactCard({ settings }: { settings: ShopSettings }): ReactNode {
  const details = [formatShopAddress(settings), formatPhoneNumber(settings.phone)].filter(Boolean);
  return (
    <Card className="flex-row items-center gap-3">
      <Logo size={56} />
      <View className="flex-1">
        <Text variant="subheading">Lantern Lane</Text>
        {details.map((detail) => (
          <Text key={detail} selectable variant="small" color="muted">
            {detail}
          </Text>
        ))}
      </View>
    </Card>
  );
}

function DeliveryArea({ settings }: { settings: ShopSettings }): ReactNode {
  const { deliveryRadiusM } = settings;
  const shop = getShopCoordinates(settings);
  const isDeliveryOffered = useIsDeliveryOffered();
  if (!isDeliveryOffered || !shop) return null;
  return (
    <Section
      title="Delivery area"
      trailing={
        <Text variant="small" color="muted">
          Within {formatDistance(deliveryRadiusM)}
        </Text>
      }
    >
      <ZoneMap shop={shop} radiusM={deliveryRadiusM} />
    </Section>
  );
}

export function ShopInformationScreen(): ReactNode {
  const shopQuery = useShopQuery();
  return (
    <Screen>
      <StackHeader title="Shop information" fallbackHref="/account" />
      <QueryContent query={shopQuery} errorTitle="We couldn't load the shop's details">
        {({ settings }) => (
          <ScreenBody
            onRefresh={shopQuery.refetch}
            footer={settings.phone !== "" && <CallShopButton />}
          >
            <ConnectivityBanner message="These details may be out of date." />
            <ContactCard settings={settings} />
            <WeeklyHours settings={settings} />
            <DeliveryArea settings={settings} />
          </ScreenBody>
        )}
      </QueryContent>
    </Screen>
  );
}
