import { BOARD_COLUMNS, type Board } from "@/domain/board";
import { EmptyState, SegmentedControl, Skeleton, SkeletonBlock } from "@/ui";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { COLUMN_DISPLAY } from "../../orderDisplay";
import { selectColumn, useBoardStore } from "../../useBoardStore";
import { NewOrderAlert } from "../alerts/OrderAlerts";
import { OrderCardList } from "./OrderCardList";
import { ScheduledOrdersLink } from "./ScheduledOrdersLink";

export function PhoneBoard({ board, now }: { board: Board; now: Date }): ReactNode {
  const selectedColumn = useBoardStore((state) => state.selectedColumn);
  const orders = board[selectedColumn];
  const segments = BOARD_COLUMNS.map((column) => ({
    value: column,
    label: `${COLUMN_DISPLAY[column].label} ${board[column].length}`,
  }));
  return (
    <>
      <View className="px-4 pb-3">
        <SegmentedControl
          label="Order columns"
          segments={segments}
          value={selectedColumn}
          onChange={selectColumn}
        />
      </View>
      {orders.length > 0 ? (
        <OrderCardList key={selectedColumn} orders={orders} now={now} />
      ) : (
        <ScrollView contentContainerClassName="grow" tabIndex={0}>
          <EmptyState {...COLUMN_DISPLAY[selectedColumn].emptyState} />
        </ScrollView>
      )}
      {selectedColumn !== "new" && board.new.length > 0 ? (
        // Below the list, so that its arrival moves no button under a finger.
        <View className="px-4 py-2">
          <NewOrderAlert orders={board.new} onView={() => selectColumn("new")} />
        </View>
      ) : (
        <ScheduledOrdersLink orders={board.scheduled} now={now} />
      )}
    </>
  );
}

export function PhoneBoardSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3 px-4">
      <SkeletonBlock className="h-12" />
      <SkeletonBlock className="h-44" />
      <SkeletonBlock className="h-44" />
    </Skeleton>
  );
}
