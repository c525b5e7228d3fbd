import type { Dependencies } from "./dependencies";
import { reconcileOrders } from "./orders/reconcileOrders";
import { deleteUnusedPhotos } from "./photos/deleteUnusedPhotos";
import { syncSalesSummaries } from "./reports/syncSalesSummaries";
import { syncRoleClaims } from "./team/roleClaims";

/** Runs every task even when an earlier one fails, then throws their errors. */
export async function runScheduledTasks(dependencies: Dependencies): Promise<void> {
  const errors: unknown[] = [];
  for (const runTask of [reconcileOrders, syncRoleClaims, syncSalesSummaries, deleteUnusedPhotos]) {
    await runTask(dependencies).catch((error) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `Scheduled tasks failed: errors=${errors.join("; ")}`);
  }
}
