import { BOARD_COLUMNS, type Board, type BoardColumn } from "@/domain/board";
import { Icon, Skeleton, SkeletonBlock, Text } from "@/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { COLUMN_DISPLAY } from "../../orderDisplay";
import { OrderCardList } from "./OrderCardList";

function EmptyColumn({ column }: { column: BoardColumn }): ReactNode {
  const { icon, title, message } = COLUMN_DISPLAY[column].emptyState;
  return (
    <View className="flex-1 items-center justify-center gap-1 px-5 pb-12">
      <Icon icon={icon} size={32} color="muted" strokeWidth={1.5} />
      <Text variant="bodyStrong" className="mt-2 text-center">
        {title}
      </Text>
      <Text variant="small" color="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}

export function TabletBoard({ board, now }: { board: Board; now: Date }): ReactNode {
  return (
    <View className="flex-1 flex-row gap-2 px-4 pb-2">
      {BOARD_COLUMNS.map((column) => (
        <View
          key={column}
          role="region"
          aria-label={COLUMN_DISPLAY[column].label}
          className="flex-1 overflow-hidden rounded-card bg-fill"
        >
          <Text role="heading" variant="subheading" className="p-3">
            {`${COLUMN_DISPLAY[column].label} · ${board[column].length}`}
          </Text>
          {board[column].length > 0 ? (
            <OrderCardList orders={board[column]} now={now} horizontalPadding={6} />
          ) : (
            <EmptyColumn column={column} />
          )}
        </View>
      ))}
    </View>
  );
}

export function TabletBoardSkeleton(): ReactNode {
  return (
    <Skeleton className="flex-row gap-2 px-4">
      {BOARD_COLUMNS.map((column) => (
        <View key={column} className="flex-1 gap-3">
          <SkeletonBlock className="h-9 w-28" />
          <SkeletonBlock className="h-52" />
          <SkeletonBlock className="h-52" />
        </View>
      ))}
    </Skeleton>
  );
}
