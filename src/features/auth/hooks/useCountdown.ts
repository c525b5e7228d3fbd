import { useEffect, useState } from "react";

const TICK_INTERVAL_MS = 250;

type Countdown = { remainingSeconds: number; restart(durationSeconds: number): void };

/** Measures elapsed time, because timers stop while the user reads their email in another app. */
export function useCountdown(initialSeconds: number): Countdown {
  const [endTimeMs, setEndTimeMs] = useState(() => Date.now() + initialSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.ceil((endTimeMs - Date.now()) / 1000))),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [endTimeMs, isRunning]);

  function restart(durationSeconds: number): void {
    setEndTimeMs(Date.now() + durationSeconds * 1000);
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restart };
}
