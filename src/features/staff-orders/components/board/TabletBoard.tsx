import { BOARD_COLUMNS, type Board, type BoardColumn } from "@/domain/board";
import type { Order } from "@/domain/orders";
import { Icon, Skeleton, SkeletonBlock, Text } from "@/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { COLUMN_DISPLAY } from "../../orderDisplay";
import { OrderCardList } from "./OrderCardList";
import { ScheduledOrdersLink } from "./ScheduledOrdersLink";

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

type ColumnProps = { column: BoardColumn; orders: Order[]; now: Date };

function OrderColumn({ column, orders, now }: ColumnProps): ReactNode {
  const { label } = COLUMN_DISPLAY[column];
  return (
    <View role="region" aria-label={label} className="flex-1 overflow-hidden rounded-card bg-fill">
      <Text role="heading" variant="subheading" className="p-3">
        {`${label} · ${orders.length}`}
      </Text>
      {orders.length > 0 ? (
        <OrderCardList orders={orders} now={now} horizontalPadding={6} />
      ) : (
        <EmptyColumn column={column} />
      )}
    </View>
  );
}

export function TabletBoard({ board, now }: { board: Board; now: Date }): ReactNode {
  return (
    <>
      <View className="flex-1 flex-row gap-2 px-4 pb-2">
        {BOARD_COLUMNS.map((column) => (
          <OrderColumn key={column} column={column} orders={board[column]} now={now} />
        ))}
      </View>
      <ScheduledOrdersLink orders={board.scheduled} now={now} />
    </>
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
