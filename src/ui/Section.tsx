import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./Text";

type Props = { title: string; trailing?: ReactNode; children: ReactNode };

export function Section({ title, trailing, children }: Props): ReactNode {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="subheading" className="shrink">
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}
