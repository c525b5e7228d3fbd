import { MINUTE_MS } from "@/domain/schedule";
import type { Clock } from "../../functions/src/dependencies";

export type SettableClock = Clock & {
  setNow(instant: Date | string): void;
  advanceMinutes(minuteCount: number): void;
};

/** Returns a clock that follows system time at an adjustable offset. */
export function createSettableClock(): SettableClock {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    setNow(instant) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
    advanceMinutes(minuteCount) {
      offsetMs += minuteCount * MINUTE_MS;
    },
  };
}
