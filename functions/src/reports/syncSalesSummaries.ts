import { orderSchema } from "@/domain/orders";
import { summariseSales } from "@/domain/reports";
import { getTradingDate } from "@/domain/schedule";
import type { Firestore, Query } from "firebase-admin/firestore";
import type { Dependencies } from "../dependencies";
import { readDocuments } from "../documents";
import { getOrderCollection } from "../orders/orderStore";
import { readSettings } from "../settings/settingsStore";
import { rebuildPopularItems } from "./popularItems";
import { getSummaryCollection, readPlacedOrders } from "./salesStore";

function createUnsyncedOrderQuery(firestore: Firestore): Query {
  return getOrderCollection(firestore).where("needsSalesSync", "==", true).select("tradingDate");
}

/** A transaction, so that the flag of an order that changes meanwhile is not cleared uncounted. */
function rebuildSummary(firestore: Firestore, tradingDate: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const unsyncedOrders = await transaction.get(
      createUnsyncedOrderQuery(firestore).where("tradingDate", "==", tradingDate),
    );
    const range = { firstDate: tradingDate, lastDate: tradingDate };
    const orders = await readPlacedOrders(firestore, range, transaction);

    transaction.set(
      getSummaryCollection(firestore).doc(tradingDate),
      summariseSales(tradingDate, orders),
    );
    for (const { ref } of unsyncedOrders.docs) transaction.update(ref, { needsSalesSync: false });
  });
}

/** Rebuilds the summary of each date before `currentDate` that has a changed order. */
export async function syncSummariesBefore(
  firestore: Firestore,
  currentDate: string,
): Promise<void> {
  const unsyncedOrders = await readDocuments(
    createUnsyncedOrderQuery(firestore).where("tradingDate", "<", currentDate),
    orderSchema.pick({ tradingDate: true }),
  );
  if (unsyncedOrders.length === 0) return;

  for (const tradingDate of new Set(unsyncedOrders.map((order) => order.tradingDate))) {
    await rebuildSummary(firestore, tradingDate);
  }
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
