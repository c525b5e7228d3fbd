import type { Href } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "./IconButton";
import { navigateBack } from "./navigateBack";
import { Text } from "./Text";

type StackHeaderProps = {
  title?: string;
  trailing?: ReactNode;
  /** Where Back leads when a link opened the screen and there is no history. */
  fallbackHref?: Href;
};

/** The header of a pushed screen. */
export function StackHeader({ title, trailing, fallbackHref }: StackHeaderProps): ReactNode {
  return (
    <View className="flex-row items-center justify-between gap-2 px-4 py-2">
      <IconButton icon={ArrowLeft} label="Back" onPress={() => navigateBack(fallbackHref)} />
      {title ? (
        <Text role="heading" variant="subheading" numberOfLines={1} className="flex-1 text-center">
          {title}
        </Text>
      ) : null}
      <View className="min-w-11 items-end">{trailing}</View>
    </View>
  );
}

type TabHeaderProps = { title: string; badge?: ReactNode; trailing?: ReactNode };

/** The large-title header of a tab's screen. */
export function TabHeader({ title, badge, trailing }: TabHeaderProps): ReactNode {
  return (
    <View className="min-h-16 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-4 py-2">
      <View className="flex-row items-center gap-3">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {badge}
      </View>
      {trailing}
    </View>
  );
}
