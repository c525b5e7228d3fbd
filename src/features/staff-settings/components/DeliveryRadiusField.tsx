import { formatDistance, type Coordinates } from "@/domain/delivery";
import { DELIVERY_RADIUS_STEP_M } from "@/domain/settings";
import { ZoneMap } from "@/features/addresses";
import { IconButton, Text, useAnnouncement } from "@/ui";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { View } from "react-native";

const METRES_PER_MILE = 1609.344;

type Props = {
  shop: Coordinates;
  radiusM: number;
  maxRadiusM: number;
  onChange(radiusM: number): void;
};

export function DeliveryRadiusField({ shop, radiusM, maxRadiusM, onChange }: Props): ReactNode {
  const radiusLabel = `Within ${formatDistance(radiusM)}`;
  const mileLabel = `${(radiusM / METRES_PER_MILE).toFixed(1)} miles`;
  const isAtMaximum = radiusM >= maxRadiusM;
  useAnnouncement(radiusLabel);

  return (
    <View className="gap-3">
      <ZoneMap shop={shop} radiusM={radiusM} />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="subheading">{radiusLabel}</Text>
          <Text variant="small" color="muted">
            {isAtMaximum ? `${mileLabel}, the map's limit` : `${mileLabel} in a straight line`}
          </Text>
        </View>
        <IconButton
          icon={Minus}
          label="Decrease delivery radius"
          disabled={radiusM <= DELIVERY_RADIUS_STEP_M}
          onPress={() =>
            onChange(Math.max(radiusM - DELIVERY_RADIUS_STEP_M, DELIVERY_RADIUS_STEP_M))
          }
        />
        <IconButton
          icon={Plus}
          label="Increase delivery radius"
          disabled={isAtMaximum}
          onPress={() => onChange(Math.min(radiusM + DELIVERY_RADIUS_STEP_M, maxRadiusM))}
        />
      </View>
    </View>
  );
}
