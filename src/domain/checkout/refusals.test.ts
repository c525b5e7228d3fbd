import {
  buildBasketLine,
  buildMenuItem,
  buildSettings,
  TEST_NOW,
} from "../../../dev/testing/builders";
import { buildDemoLine } from "../../../dev/testing/demoOrders";
import { buildBasket, buildPricingContext } from "../../../dev/testing/pricingBuilders";
import { priceBasket } from "../pricing";
import type { StoredBasket } from "./quoteBaseline";
import { findBasketRefusal, findTimeRefusal, listLinesNeedingConfirmation } from "./refusals";

const settings = buildSettings();

function buildQuote(basket: Partial<StoredBasket>) {
  return priceBasket(buildBasket(basket), buildPricingContext());
}

describe("findBasketRefusal", () => {
  const twelvePoundLines = [buildDemoLine("Tom Yum Soup", 2)];

  test("refuses an empty basket", () => {
    expect(findBasketRefusal(buildQuote({ lines: [] }), settings)?.errorCode).toBe("invalid_input");
  });

  test("refuses a line whose menu item was deleted", () => {
    const quote = buildQuote({ lines: [buildBasketLine(buildMenuItem())] });

    expect(findBasketRefusal(quote, settings)?.errorCode).toBe("items_unavailable");
  });

  test("names the shortfall of a delivery below the minimum", () => {
    const quote = buildQuote({ lines: twelvePoundLines, fulfilment: "delivery" });

    expect(findBasketRefusal(quote, settings)?.message).toBe(
      "Add £3.00 more to reach the £15 delivery minimum.",
    );
  });

  test("applies no minimum to a collection", () => {
    expect(findBasketRefusal(buildQuote({ lines: twelvePoundLines }), settings)).toBeNull();
  });
});

describe("findTimeRefusal", () => {
  test.each([
    ["allows ASAP after midnight", "00:30", null, undefined],
    ["refuses ASAP after closing", "01:10", null, "shop_closed"],
    ["allows a slot while closed", "12:00", "17:30", undefined],
    ["refuses a slot within the lead time", "19:00", "19:15", "slot_unavailable"],
    ["refuses a time between slots", "19:00", "20:10", "slot_unavailable"],
  ])("%s", (_title, nowTime, slotTime, expectedErrorCode) => {
    const scheduledFor = slotTime && `2027-01-15T${slotTime}:00.000Z`;
    const now = new Date(`2027-01-15T${nowTime}Z`);

    const refusal = findTimeRefusal(settings, { fulfilment: "collection", scheduledFor }, now);

    expect(refusal?.errorCode).toBe(expectedErrorCode);
  });

  test("names a pause as the cause", () => {
    const refusal = findTimeRefusal(
      buildSettings({ paused: true }),
      { fulfilment: "collection", scheduledFor: null },
      TEST_NOW,
    );

    expect(refusal?.message).toContain("paused");
  });
});

describe("listLinesNeedingConfirmation", () => {
  const quote = buildQuote({ lines: [buildDemoLine("Har Gau"), buildDemoLine("Chicken Satay")] });

  test("lists only the conflicting lines", () => {
    expect(listLinesNeedingConfirmation(quote, ["peanuts"])).toMatchObject([
      { nameSnapshot: "Chicken Satay" },
    ]);
  });

  test("lists nothing without declared allergies", () => {
    expect(listLinesNeedingConfirmation(quote, [])).toEqual([]);
  });
});
