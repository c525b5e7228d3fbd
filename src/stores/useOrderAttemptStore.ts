import { apiContract } from "@/domain/api";
import { instantSchema } from "@/domain/fields";
import { readStoredValue, removeStoredValue, writeStoredValue } from "@/lib/storage";
import { z } from "zod";
import { create } from "zustand";

const STORAGE_KEY = "orderAttempt";

const orderAttemptSchema = z.object({
  userId: z.string(),
  /** `request.orderId` is the idempotency key. */
  request: apiContract.placeOrder.input,
  /** The ids of the basket lines in `request`. */
  lineIds: z.array(z.string()),
  /** The server time of the latest `placeOrder` call. */
  sentAt: instantSchema,
  /**
   * `sent`: the outcome of `placeOrder` is unknown. `paying`: the outcome of the payment is unknown.
   * `unpaid`: the payment was not authorised when last checked, but its page may still be open.
   */
  phase: z.enum(["sent", "paying", "unpaid"]),
});
export type OrderAttempt = z.infer<typeof orderAttemptSchema>;

/** Mirrors the stored attempt for rendering. */
export const useOrderAttemptStore = create<{ attempt: OrderAttempt | null }>(() => ({
  attempt: null,
}));

/** Resolves once `attempt` would survive a restart. */
export async function saveOrderAttempt(attempt: OrderAttempt): Promise<OrderAttempt> {
  await writeStoredValue(STORAGE_KEY, attempt);
  useOrderAttemptStore.setState({ attempt });
  return attempt;
}

export async function deleteOrderAttempt(): Promise<void> {
  await removeStoredValue(STORAGE_KEY);
  useOrderAttemptStore.setState({ attempt: null });
}

/** Returns the stored attempt of `userId`. That of any other account is deleted, never sent. */
export async function loadOrderAttempt(userId: string): Promise<OrderAttempt | null> {
  const attempt = await readStoredValue(STORAGE_KEY, orderAttemptSchema);
  if (attempt && attempt.userId !== userId) {
    await deleteOrderAttempt();
    return null;
  }
  useOrderAttemptStore.setState({ attempt });
  return attempt;
}
