import { Skeleton, SkeletonBlock } from "@/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

const COLUMN_KEYS = [1, 2, 3, 4];

function SkeletonRow({ blockClass }: { blockClass: string }): ReactNode {
  return (
    <View className="flex-row gap-3">
      {COLUMN_KEYS.map((key) => (
        <SkeletonBlock key={key} className={blockClass} />
      ))}
    </View>
  );
}

export function HighlightsSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3.5 overflow-hidden pl-4">
      <SkeletonRow blockClass="h-10 w-24" />
      <SkeletonBlock className="mt-1 h-6 w-40" />
      <SkeletonRow blockClass="h-[108px] w-36" />
      <SkeletonRow blockClass="mr-12 h-4 w-24" />
    </Skeleton>
  );
}
