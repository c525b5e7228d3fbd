import type { CallName } from "@/domain/api";

/** The calls that a change to a deal makes stale. */
export const DEAL_CALL_NAMES: CallName[] = ["listDeals", "getDeals"];
