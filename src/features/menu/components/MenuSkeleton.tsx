import { Skeleton, SkeletonBlock } from "@/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

const ROW_KEYS = [1, 2, 3, 4];

export function MenuSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-6 overflow-hidden px-4">
      <View className="flex-row gap-2">
        {ROW_KEYS.map((key) => (
          <SkeletonBlock key={key} className="h-10 flex-1" />
        ))}
      </View>
      {ROW_KEYS.map((key) => (
        <View key={key} className="flex-row gap-4">
          <View className="flex-1 gap-2.5">
            <SkeletonBlock className="h-5 w-3/5" />
            <SkeletonBlock className="h-9" />
            <SkeletonBlock className="h-5 w-14" />
          </View>
          <SkeletonBlock className="h-[104px] w-[104px]" />
        </View>
      ))}
    </Skeleton>
  );
}
