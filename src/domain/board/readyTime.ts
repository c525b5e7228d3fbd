import { z } from "zod";
import { getSlotReadyAt, type Order } from "../orders";
import { addMinutes } from "../schedule";

const MAX_OFFSET_MINUTES = 240;
const OFFSET_MESSAGE = `Enter a whole number of minutes, up to ${MAX_OFFSET_MINUTES}.`;

/** Staff choose `readyAt` as an offset in minutes: see `calculateReadyAt`. */
export const readyTimeFormSchema = z.object({
  offsetMinutes: z
    .int(OFFSET_MESSAGE)
    .min(0, OFFSET_MESSAGE)
    .max(MAX_OFFSET_MINUTES, OFFSET_MESSAGE),
});
export type ReadyTimeFormValues = z.infer<typeof readyTimeFormSchema>;

/** True for a scheduled order that can still be ready in time for its slot. */
export function canMeetSlot(order: Order, now: Date): boolean {
  const slotReadyAt = getSlotReadyAt(order);
  return slotReadyAt !== null && slotReadyAt > now;
}

/** Adds `offsetMinutes` to `baseTime`, or to `now` when `baseTime` is null or has passed. */
export function calculateReadyAt(baseTime: Date | null, offsetMinutes: number, now: Date): Date {
  return addMinutes(baseTime && baseTime > now ? baseTime : now, offsetMinutes);
}
