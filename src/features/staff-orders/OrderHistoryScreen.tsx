import { useNow, useShopSettings } from "@/features/shop";
import {
  EmptyState,
  ErrorNotice,
  List,
  navigateBack,
  QueryContent,
  Screen,
  ScreenBody,
  SearchField,
  Skeleton,
  SkeletonBlock,
  StackHeader,
  usePullToRefresh,
  useSearchText,
} from "@/ui";
import History from "lucide-react-native/icons/history";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HistoryRow } from "./components/HistoryRow";
import { useOrderHistory } from "./hooks/useOrderHistory";
import { BOARD_PATH } from "./navigation";

const MAX_ORDER_NUMBER_LENGTH = 9;

function HistorySkeleton({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <Skeleton className="gap-3 px-4 py-3">
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonBlock key={index} className="h-14" />
      ))}
    </Skeleton>
  );
}

type ResultsProps = { orderNumber: number | null; onClearSearch(): void };

function EmptyHistory({ orderNumber, onClearSearch }: ResultsProps): ReactNode {
  return (
    <ScreenBody>
      {orderNumber === null ? (
        <EmptyState
          icon={History}
          title="No finished orders yet"
          message="Completed, rejected and cancelled orders are kept here."
          action={{ label: "Back to orders", onPress: () => navigateBack(BOARD_PATH) }}
        />
      ) : (
        <EmptyState
          icon={SearchX}
          title={`No order ${orderNumber}`}
          message="Check the number on the ticket or the customer's phone."
          action={{ label: "Show all orders", onPress: onClearSearch }}
        />
      )}
    </ScreenBody>
  );
}

function HistoryResults(props: ResultsProps): ReactNode {
  const historyQuery = useOrderHistory(props.orderNumber);
  const { error, fetchNextPage, hasNextPage, isFetchNextPageError, refetch } = historyQuery;
  const refreshProps = usePullToRefresh(refetch);
  const now = useNow();
  const { timezone } = useShopSettings();
  const insets = useSafeAreaInsets();

  const loadNextPage = (): void => void fetchNextPage({ cancelRefetch: false });
  const footer = isFetchNextPageError ? (
    <View className="p-4">
      <ErrorNotice error={error} action={{ label: "Try again", onPress: loadNextPage }} />
    </View>
  ) : (
    <HistorySkeleton rowCount={2} />
  );

  return (
    <QueryContent
      query={historyQuery}
      errorTitle="We couldn't load the history"
      skeleton={<HistorySkeleton rowCount={6} />}
    >
      {(orders) =>
        orders.length === 0 ? (
          <EmptyHistory {...props} />
        ) : (
          <List
            data={orders}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <HistoryRow order={item} now={now} timezone={timezone} />}
            onEndReached={hasNextPage ? loadNextPage : undefined}
            ListFooterComponent={hasNextPage ? footer : null}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{ paddingBottom: insets.bottom }}
            {...refreshProps}
          />
        )
      }
    </QueryContent>
  );
}

export function OrderHistoryScreen(): ReactNode {
  const { inputText, searchText, setText } = useSearchText();
  return (
    <Screen>
      <StackHeader title="Order history" fallbackHref={BOARD_PATH} />
      <View className="px-4 py-1">
        <SearchField
          label="Search by order number"
          keyboardType="number-pad"
          maxLength={MAX_ORDER_NUMBER_LENGTH}
          value={inputText}
          onChangeText={(text) => setText(text.replace(/\D/g, ""))}
        />
      </View>
      <HistoryResults
        orderNumber={searchText === "" ? null : Number(searchText)}
        onClearSearch={() => setText("")}
      />
    </Screen>
  );
}
