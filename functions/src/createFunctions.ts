import { FUNCTIONS_REGION } from "@/domain/api";
import { onCall, onRequest, type HttpsFunction, type HttpsOptions } from "firebase-functions/https";
import { onSchedule, type ScheduleFunction } from "firebase-functions/scheduler";
import { handleApiRequest } from "./api/handleApiRequest";
import type { Dependencies } from "./dependencies";
import { servePhoto } from "./photos/servePhoto";
import { runScheduledTasks } from "./runScheduledTasks";

/** Bounds the cost of a traffic spike. Each instance serves 80 concurrent requests. */
const MAX_INSTANCE_COUNT = 5;

/** During a gateway outage, reconciliation waits for a timeout on every unsettled order. */
const SCHEDULED_TIMEOUT_SECONDS = 180;

type CloudFunctions = {
  api: HttpsFunction;
  photos: HttpsFunction;
  reconcileOrders: ScheduleFunction;
};

/** Takes a getter because secrets are readable only at run time, not while the CLI loads the module. */
export function createFunctions(
  getDependencies: () => Dependencies,
  secrets: HttpsOptions["secrets"] = [],
): CloudFunctions {
  const options = {
    region: FUNCTIONS_REGION,
    maxInstances: MAX_INSTANCE_COUNT,
    memory: "512MiB" as const,
    secrets,
  };
  return {
    api: onCall(options, (request) => handleApiRequest(getDependencies(), request)),
    photos: onRequest(options, (request, response) =>
      servePhoto(getDependencies(), request, response),
    ),
    reconcileOrders: onSchedule(
      {
        ...options,
        maxInstances: 1,
        timeoutSeconds: SCHEDULED_TIMEOUT_SECONDS,
        schedule: "every 1 minutes",
      },
      () => runScheduledTasks(getDependencies()),
    ),
  };
}
