import type { DocumentReference, Firestore } from "firebase-admin/firestore";
import pLimit, { type LimitFunction } from "p-limit";
import pRetry from "p-retry";
import { z } from "zod";

const RETRY_OPTIONS = { retries: 12, minTimeout: 20, maxTimeout: 500, randomize: true };

const counterSchema = z.object({ lastNumber: z.int() }).default({ lastNumber: 0 });

/** `nextNumber` to `lastNumber`, inclusive, are reserved for callers that are already queued. */
type NumberRange = { nextNumber: number; lastNumber: number };
type Allocator = { enqueue: LimitFunction; range: NumberRange };

const allocatorsByDatabase = new WeakMap<Firestore, Allocator>();

export function getOrderCounterReference(firestore: Firestore): DocumentReference {
  return firestore.doc("counters/orderNumber");
}

/** Fails when another instance has written the counter since the read. */
async function reserveNumbers(firestore: Firestore, numberCount: number): Promise<NumberRange> {
  const reference = getOrderCounterReference(firestore);
  const snapshot = await reference.get();
  const previousNumber = counterSchema.parse(snapshot.data()).lastNumber;
  const lastNumber = previousNumber + numberCount;
  await (snapshot.exists
    ? reference.update({ lastNumber }, { lastUpdateTime: snapshot.updateTime })
    : reference.create({ lastNumber }));
  return { nextNumber: previousNumber + 1, lastNumber };
}

function getAllocator(firestore: Firestore): Allocator {
  const allocator = allocatorsByDatabase.get(firestore) ?? {
    enqueue: pLimit(1),
    range: { nextNumber: 1, lastNumber: 0 },
  };
  allocatorsByDatabase.set(firestore, allocator);
  return allocator;
}

/**
 * Returns a unique, increasing number. Concurrent transactions on one counter time out, so the
 * callers in an instance queue, and one conditional write reserves a number for each of them.
 */
export function allocateOrderNumber(firestore: Firestore): Promise<number> {
  const allocator = getAllocator(firestore);
  return allocator.enqueue(async () => {
    if (allocator.range.nextNumber > allocator.range.lastNumber) {
      allocator.range = await pRetry(
        () => reserveNumbers(firestore, allocator.enqueue.pendingCount + 1),
        RETRY_OPTIONS,
      );
    }
    return allocator.range.nextNumber++;
  });
}
