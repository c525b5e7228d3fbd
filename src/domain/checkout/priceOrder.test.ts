import { buildDeal } from "../../../dev/testing/builders";
import { buildBasket, buildPricingContext } from "../../../dev/testing/pricingBuilders";
import { isDealErrorResolvable, priceOrder } from "./priceOrder";

const basket = buildBasket({ dealCode: "LANTERN10" });
const automaticDeal = buildDeal({ code: null, type: "fixed", value: 100, minSubtotalPence: 0 });

test("applies an eligible code instead of an automatic deal", () => {
  const codeDeal = buildDeal({ minSubtotalPence: 0 });

  const quote = priceOrder(basket, buildPricingContext({ deals: [automaticDeal, codeDeal] }));

  expect(quote).toMatchObject({ deal: codeDeal, dealError: null });
});

test("applies an automatic deal while the code is ineligible, and keeps the reason", () => {
  const codeDeal = buildDeal({ minSubtotalPence: 5000 });

  const quote = priceOrder(basket, buildPricingContext({ deals: [automaticDeal, codeDeal] }));

  expect(quote).toMatchObject({ deal: automaticDeal, dealError: { errorCode: "below_minimum" } });
});

test.each([
  ["below_minimum", true],
  ["wrong_fulfilment", true],
  ["expired", false],
  ["already_redeemed", false],
] as const)("isDealErrorResolvable(%s) is %s", (errorCode, expected) => {
  expect(isDealErrorResolvable({ errorCode, message: "" })).toBe(expected);
});
