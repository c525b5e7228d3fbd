import { useState } from "react";

type RefreshProps = { refreshing: boolean; onRefresh(): void };

/** Returns the refresh props of a list. The spinner shows for a pull, never for a background poll. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): RefreshProps {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    void refresh?.().finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
