import { Skeleton, SkeletonBlock } from "@/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

const ROW_COUNT = 3;

export function BasketSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-4 px-4 pt-1">
      <SkeletonBlock className="h-12" />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <SkeletonBlock className="h-16 w-16" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-4/5" />
            <SkeletonBlock className="h-4 w-14" />
          </View>
          <SkeletonBlock className="h-9 w-24" />
        </View>
      ))}
      <SkeletonBlock className="h-14" />
      <SkeletonBlock className="h-24" />
    </Skeleton>
  );
}
