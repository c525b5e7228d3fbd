import { Skeleton, SkeletonBlock } from "@/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

const ROW_KEYS = [1, 2, 3, 4];

export function RowListSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3 px-4 pt-1">
      <SkeletonBlock className="h-12" />
      <SkeletonBlock className="mt-2 h-6 w-28" />
      {ROW_KEYS.map((key) => (
        <View key={key} className="flex-row items-center gap-3">
          <SkeletonBlock className="h-[52px] w-[52px]" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-3/5" />
            <SkeletonBlock className="h-3.5 w-16" />
          </View>
          <SkeletonBlock className="h-[30px] w-[50px]" />
        </View>
      ))}
    </Skeleton>
  );
}
