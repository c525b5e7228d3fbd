import { buildBoard } from "@/domain/board";
import { formatCount } from "@/domain/text";
import { useNow } from "@/features/shop";
import { PauseNotice, SetupReminder } from "@/features/staff-settings";
import { EmptyState, Screen, useAnnouncement } from "@/ui";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { BoardHeader } from "./components/board/BoardHeader";
import { PhoneBoard, PhoneBoardSkeleton } from "./components/board/PhoneBoard";
import { RepaymentNotice } from "./components/board/RepaymentNotice";
import { TabletBoard, TabletBoardSkeleton } from "./components/board/TabletBoard";
import { useBoardQuery, useIsPollFailing } from "./hooks/useBoardQuery";

/** The smallest iPad in portrait. */
const MIN_TABLET_WIDTH = 744;

function BoardContent({ now }: { now: Date }): ReactNode {
  const { data: orders, refetch } = useBoardQuery();
  const isPollFailing = useIsPollFailing();
  const isTablet = useWindowDimensions().width >= MIN_TABLET_WIDTH;
  const board = orders && buildBoard(orders, now);
  useAnnouncement(board?.new.length ? formatCount(board.new.length, "new order") : undefined);

  if (!board && isPollFailing) {
    return (
      <EmptyState
        icon={CloudAlert}
        title="We couldn't load the orders"
        message="They'll appear here as soon as the connection is back."
        action={{ label: "Try again", onPress: refetch }}
      />
    );
  }
  if (!board) return isTablet ? <TabletBoardSkeleton /> : <PhoneBoardSkeleton />;
  return isTablet ? (
    <TabletBoard board={board} now={now} />
  ) : (
    <PhoneBoard board={board} now={now} />
  );
}

export function StaffOrdersScreen(): ReactNode {
  const now = useNow();
  return (
    <Screen isFullWidth>
      <BoardHeader now={now} />
      <PauseNotice className="mx-4 mb-3" />
      <SetupReminder className="mx-4 mb-3" />
      <RepaymentNotice className="mx-4 mb-3" />
      <BoardContent now={now} />
    </Screen>
  );
}
