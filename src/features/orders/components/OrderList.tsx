import { mergeOrders } from "@/domain/board";
import { isOrderInProgress, type Order } from "@/domain/orders";
import {
  ConnectivityBanner,
  EmptyState,
  ErrorNotice,
  List,
  QueryContent,
  Skeleton,
  SkeletonBlock,
  usePullToRefresh,
} from "@/ui";
import { router } from "expo-router";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useActiveOrdersQuery, usePastOrdersQuery } from "../hooks/useOrderLists";
import { ActiveOrderCard } from "./ActiveOrderCard";
import { PastOrderCard } from "./PastOrderCard";

function compareOrders(first: Order, second: Order): number {
  const progressDifference = Number(isOrderInProgress(second)) - Number(isOrderInProgress(first));
  return progressDifference || second.number - first.number;
}

function renderOrder({ item: order }: { item: Order }): ReactElement {
  return (
    <View className="px-4 pb-3">
      {isOrderInProgress(order) ? (
        <ActiveOrderCard order={order} />
      ) : (
        <PastOrderCard order={order} />
      )}
    </View>
  );
}

function NoOrders(): ReactNode {
  return (
    <EmptyState
      icon={ReceiptText}
      title="No orders yet"
      message="Track your food here, and order your favourites again in a tap."
      action={{ label: "Browse the menu", onPress: () => router.navigate("/menu") }}
    />
  );
}

/** Orders in progress, then past orders a page at a time, newest first. */
export function OrderList(): ReactNode {
  const activeQuery = useActiveOrdersQuery();
  const pastQuery = usePastOrdersQuery();
  const listQuery = {
    // An order that has just finished can be in both results.
    data:
      activeQuery.data &&
      pastQuery.data &&
      mergeOrders(activeQuery.data, pastQuery.data).sort(compareOrders),
    error: activeQuery.error ?? pastQuery.error,
    refetch: () => Promise.all([activeQuery.refetch(), pastQuery.refetch()]),
  };
  const refreshProps = usePullToRefresh(listQuery.refetch);

  function fetchNextPage(): void {
    if (pastQuery.hasNextPage && !pastQuery.isFetchingNextPage) void pastQuery.fetchNextPage();
  }

  const footer = (
    <View className="px-4 pb-3">
      {pastQuery.isFetchingNextPage ? (
        <Skeleton>
          <SkeletonBlock className="h-36" />
        </Skeleton>
      ) : (
        <ErrorNotice
          error={pastQuery.isFetchNextPageError ? pastQuery.error : null}
          action={{ label: "Try again", onPress: fetchNextPage }}
        />
      )}
    </View>
  );

  if (listQuery.data?.length === 0) return <NoOrders />;
  return (
    <QueryContent query={listQuery} errorTitle="We couldn't load your orders">
      {(orders) => (
        <>
          <ConnectivityBanner message="Your orders may be out of date." className="mx-4 mb-3" />
          <List
            data={orders}
            renderItem={renderOrder}
            keyExtractor={({ id }) => id}
            getItemType={(order) => (isOrderInProgress(order) ? "active" : "past")}
            // By default a new first row would be inserted above the visible area.
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={fetchNextPage}
            ListFooterComponent={footer}
            {...refreshProps}
          />
        </>
      )}
    </QueryContent>
  );
}
