import { orderSchema } from "@/domain/orders";
import { summariseSales } from "@/domain/reports";
import { getTradingDate } from "@/domain/schedule";
import type { Firestore } from "firebase-admin/firestore";
import pLimit from "p-limit";
import pRetry from "p-retry";
import type { Dependencies } from "../dependencies";
import { readDocuments } from "../documents";
import { getOrderCollection } from "../orders/orderStore";
import { readSettings } from "../settings/settingsStore";
import { rebuildPopularItems } from "./popularItems";
import { getSummaryCollection, parsePlacedOrders } from "./salesStore";

/** Bounds memory: deleting a regular customer's account flags orders on hundreds of dates. */
const REBUILD_CONCURRENCY = 5;
const RETRY_OPTIONS = { retries: 8, minTimeout: 50, maxTimeout: 400, randomize: true };

/**
 * Takes no lock on the orders. The batch fails as a whole when a flagged order has changed since it
 * was read, or a concurrent run has cleared its flag, so an older summary never replaces a newer one.
 */
async function rebuildSummary(firestore: Firestore, tradingDate: string): Promise<void> {
  const snapshot = await getOrderCollection(firestore)
    .where("tradingDate", "==", tradingDate)
    .get();
  const flaggedDocuments = snapshot.docs.filter((document) => document.get("needsSalesSync"));
  if (flaggedDocuments.length === 0) return;

  const summary = summariseSales(tradingDate, parsePlacedOrders(snapshot));
  const batch = firestore.batch().set(getSummaryCollection(firestore).doc(tradingDate), summary);
  for (const { ref, updateTime } of flaggedDocuments) {
    batch.update(ref, { needsSalesSync: false }, { lastUpdateTime: updateTime });
  }
  await batch.commit();
}

/** Rebuilds the summary of each changed date before `currentDate`, from `firstDate` when given. */
export async function syncSummariesBefore(
  firestore: Firestore,
  currentDate: string,
  firstDate = "0000-01-01",
): Promise<void> {
  const flaggedOrders = await readDocuments(
    getOrderCollection(firestore)
      .where("needsSalesSync", "==", true)
      .where("tradingDate", ">=", firstDate)
      .where("tradingDate", "<", currentDate)
      .select("tradingDate"),
    orderSchema.pick({ tradingDate: true }),
  );
  if (flaggedOrders.length === 0) return;

  const staleDates = new Set(flaggedOrders.map(({ tradingDate }) => tradingDate));
  await pLimit(REBUILD_CONCURRENCY).map(staleDates, (date) =>
    pRetry(() => rebuildSummary(firestore, date), RETRY_OPTIONS),
  );
  await rebuildPopularItems(firestore, currentDate);
}

/** Leaves the current trading date until it ends: its orders change all through service. */
export async function syncSalesSummaries({
  firestore,
  clock,
}: Pick<Dependencies, "firestore" | "clock">): Promise<void> {
  const settings = await readSettings(firestore);
  await syncSummariesBefore(firestore, getTradingDate(settings, clock.getNow()));
}
