import { buildOrderLine, buildSettings, TEST_NOW } from "../../../dev/testing/builders";
import { DELIVERY_FIELDS } from "../../../dev/testing/boardOrders";
import { buildTrackedOrder } from "../../../dev/testing/trackedOrders";
import { createReceiptMail } from "./receiptMail";

function buildMail(orderOverrides, settings = buildSettings()) {
  const order = buildTrackedOrder("accepted", { ...DELIVERY_FIELDS, ...orderOverrides });
  return createReceiptMail({ order, settings, now: TEST_NOW });
}

describe.each(["text", "html"])("the %s part", (partName) => {
  const lines = [buildOrderLine({ allergens: { contains: ["soya"], isComplete: true } })];
  const content = buildMail({ lines, allergies: ["peanuts"], totalPence: 1100 })[partName];

  test.each([
    "Order 142",
    "Arriving around 19:37",
    "8 Orchard Row, LW2 4DE",
    "1 × Chicken Chow Mein",
    "Contains soya",
    "peanuts",
    "£11.00",
    "Cash on delivery",
    "07700 900100",
  ])("contains %s", (expectedText) => {
    expect(content).toContain(expectedText);
  });

  test("gives no ETA for a completed order", () => {
    expect(buildMail({ status: "completed" })[partName]).not.toContain("Arriving around");
  });

  test("includes a refund", () => {
    expect(buildMail({ refundedPence: 250 })[partName]).toMatch(/Refunded.*−£2.50/);
  });
});

test("escapes every field that a user types", () => {
  const markup = "<img src=x>";

  const { html } = buildMail(
    {
      contactName: markup,
      dealTitle: markup,
      discountPence: 100,
      addressSnapshot: { ...DELIVERY_FIELDS.addressSnapshot, line1: markup },
      lines: [
        buildOrderLine({ nameSnapshot: markup, note: markup, optionsSnapshot: [{ name: markup }] }),
      ],
    },
    buildSettings({ addressLine: markup }),
  );

  expect(html).not.toContain("<img");
  expect(html.match(/&lt;img src=x&gt;/g)).toHaveLength(7);
});
