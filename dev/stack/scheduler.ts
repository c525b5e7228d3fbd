import axios from "axios";
import { getFunctionsEmulatorUrl, LOOPBACK_HOST } from "../environment";

const RECONCILIATION_INTERVAL_MS = 60_000;

/** The emulator has no Cloud Scheduler, but runs a scheduled function on a POST to `<name>-0`. */
export function startScheduler(): void {
  setInterval(() => {
    axios
      .post(`${getFunctionsEmulatorUrl(LOOPBACK_HOST)}/reconcileOrders-0`, {})
      .catch((error: Error) => console.error(`reconcileOrders failed: ${error.message}`));
  }, RECONCILIATION_INTERVAL_MS);
}
