import type { StoredBasket } from "@/domain/checkout";
import { createMenuIndex } from "@/domain/menu";
import type { PricingContext } from "@/domain/pricing";
import { DEMO_CATEGORIES } from "../seed/demoShop";
import { buildSettings, TEST_NOW } from "./builders";
import { buildDemoLine } from "./demoOrders";

/** Returns 3 × Har Gau (£18.60) for collection. */
export function buildBasket(overrides: Partial<StoredBasket> = {}): StoredBasket {
  return {
    lines: [buildDemoLine("Har Gau", 3)],
    fulfilment: "collection",
    dealCode: null,
    ...overrides,
  };
}

/** Returns the demo menu with no deals, at `TEST_NOW`. */
export function buildPricingContext(overrides: Partial<PricingContext> = {}): PricingContext {
  return {
    menuIndex: createMenuIndex(DEMO_CATEGORIES),
    settings: buildSettings(),
    deals: [],
    redeemedDealIds: [],
    now: TEST_NOW,
    ...overrides,
  };
}
