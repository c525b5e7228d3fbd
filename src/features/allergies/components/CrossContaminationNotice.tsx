import { dialPhoneNumber, useShopSettings } from "@/features/shop";
import { Text, TextButton } from "@/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

export function CrossContaminationNotice(): ReactNode {
  const { phone } = useShopSettings();
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="caption" color="muted" className="flex-1">
        Everything is cooked in one kitchen, so we can&apos;t rule out cross-contamination.
      </Text>
      {phone !== "" && <TextButton label="Call shop" onPress={() => dialPhoneNumber(phone)} />}
    </View>
  );
}
