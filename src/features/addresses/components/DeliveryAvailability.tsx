import {
  formatDistance,
  OUT_OF_ZONE_MESSAGE,
  POSTCODE_NOT_FOUND_MESSAGE,
  type GeocodeResult,
} from "@/domain/delivery";
import { CallShopButton, FULFILMENT_DISPLAY, useShopSettings } from "@/features/shop";
import { useConnectivity } from "@/providers";
import { setFulfilment } from "@/stores";
import {
  Button,
  ConnectivityBanner,
  ErrorNotice,
  navigateBack,
  Notice,
  showToast,
  useAnnouncement,
} from "@/ui";
import type { UseQueryResult } from "@tanstack/react-query";
import CircleCheck from "lucide-react-native/icons/circle-check";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { describeDistance } from "../addressDisplay";

const MESSAGES: Record<GeocodeResult["status"], string> = {
  in_zone: "We deliver here.",
  outside_zone: OUT_OF_ZONE_MESSAGE,
  not_found: POSTCODE_NOT_FOUND_MESSAGE,
};

function switchToCollection(): void {
  setFulfilment("collection");
  showToast("Switched to Collection");
  navigateBack();
}

/** Says whether the shop delivers to the postcode that `query` geocodes. */
export function DeliveryAvailability({
  query,
}: {
  query: UseQueryResult<GeocodeResult>;
}): ReactNode {
  const { data: result, error, isFetching, refetch } = query;
  const settings = useShopSettings();
  const isOffline = useConnectivity() === "offline";
  useAnnouncement(result && MESSAGES[result.status]);

  if (!result) {
    if (isOffline) return <ConnectivityBanner message="We can't check postcodes." />;
    if (isFetching) return <Notice icon={MapPin} message="Checking that postcode…" />;
    if (error)
      return <ErrorNotice error={error} action={{ label: "Try again", onPress: refetch }} />;
    const radius = formatDistance(settings.deliveryRadiusM);
    return (
      <Notice
        icon={FULFILMENT_DISPLAY.delivery.icon}
        message={`We deliver up to ${radius} from the shop.`}
      />
    );
  }

  const message = MESSAGES[result.status];
  switch (result.status) {
    case "in_zone":
      return (
        <Notice
          tone="success"
          icon={CircleCheck}
          title={message}
          message={`You're ${describeDistance(result.coordinates, settings)}.`}
        />
      );
    case "outside_zone":
      return (
        <>
          <Notice tone="warning" icon={MapPinOff} message={message} />
          <Button
            variant="secondary"
            icon={FULFILMENT_DISPLAY.collection.icon}
            label="Switch to Collection"
            onPress={switchToCollection}
          />
        </>
      );
    case "not_found":
      return (
        <>
          <Notice tone="danger" icon={SearchX} message={message} />
          <CallShopButton />
        </>
      );
  }
}
