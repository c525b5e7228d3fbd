import { useEffect, useState } from "react";
import { useShopQuery } from "./useShop";

const TICK_INTERVAL_MS = 10_000;

function useClockOffsetMs(): number {
  const { data, dataUpdatedAt } = useShopQuery();
  return data ? Date.parse(data.serverTime) - dataUpdatedAt : 0;
}

/** For event handlers: reads the server's time, whatever the device clock says. */
export function useServerClock(): { getNow(): Date } {
  const offsetMs = useClockOffsetMs();
  return { getNow: () => new Date(Date.now() + offsetMs) };
}

/** For rendering: returns the server's time, updated every 10 seconds. */
export function useNow(): Date {
  const offsetMs = useClockOffsetMs();
  const { dataUpdatedAt } = useShopQuery();
  const [tickTimeMs, setTickTimeMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setTickTimeMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return new Date(Math.max(tickTimeMs, dataUpdatedAt) + offsetMs);
}
