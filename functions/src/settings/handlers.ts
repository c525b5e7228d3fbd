import type { CallOutput } from "@/domain/api";
import type { PublicContext } from "../api/handlerTypes";
import { readSettings } from "./settingsStore";

export * from "./locationSettings";
export * from "./scheduleSettings";

export async function getSettings(context: PublicContext): Promise<CallOutput<"getSettings">> {
  return {
    settings: await readSettings(context.firestore),
    paymentMethods: context.paymentGateway ? ["card", "wallet", "cash"] : ["cash"],
    areaBounds: context.postcodeArea?.bounds ?? null,
    serverTime: context.clock.getNow().toISOString(),
  };
}
