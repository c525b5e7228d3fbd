import { Logo, Scrim, Text } from "@/ui";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

const WINDOW_HEIGHT_FRACTION = 0.345;

export function Hero(): ReactNode {
  const minHeight = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  return (
    <View style={{ minHeight }} className="justify-end bg-scrim">
      <Image
        source={require("../../../../assets/hero.webp")}
        accessibilityLabel=""
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
      <View>
        <Scrim topOpacity={0} bottomOpacity={0.95} />
        <View className="flex-row items-center gap-3 px-4 pb-12 pt-20">
          <Logo />
          <View className="flex-1">
            <Text role="heading" variant="title" color="on-brand">
              Lantern Lane
            </Text>
            <Text variant="small" color="on-brand" className="-mt-1">
              Hot from our wok
            </Text>
          </View>
        </View>
      </View>
    </View>
  );
}
