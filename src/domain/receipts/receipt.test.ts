import { buildOrder, buildOrderLine, buildSettings } from "../../../dev/testing/builders";
import { DELIVERY_FIELDS } from "../../../dev/testing/boardOrders";
import {
  buildTerminatedOrder,
  buildTrackedOrder,
  PAID_CARD_FIELDS,
} from "../../../dev/testing/trackedOrders";
import { DEFAULT_SHOP_SETTINGS } from "../settings";
import { createReceipt, hasReceipt } from "./receipt";

const buildReceipt = (overrides) => createReceipt(buildOrder(overrides), buildSettings());

describe("createReceipt", () => {
  test("lists a line's total, choices, note and allergens", () => {
    const line = buildOrderLine({
      quantity: 2,
      optionsSnapshot: [{ name: "Large" }],
      note: "No onions",
      allergens: { contains: ["gluten", "tree_nuts"], isComplete: true },
    });

    expect(buildReceipt({ lines: [line] }).lines).toEqual([
      {
        label: "2 × Chicken Chow Mein",
        value: "£17.00",
        details: ["Large", "“No onions”", "Contains gluten, tree nuts"],
      },
    ]);
  });

  test("never presents undeclared allergens as none", () => {
    const line = buildOrderLine({ allergens: { contains: [], isComplete: false } });

    expect(buildReceipt({ lines: [line] }).lines[0].details).toEqual(["Ask us about allergens"]);
  });

  test("itemises the discount and the delivery fee", () => {
    const receipt = buildReceipt({
      ...DELIVERY_FIELDS,
      dealTitle: "10% off",
      discountPence: 85,
      deliveryFeePence: 250,
    });

    expect(receipt.priceRows).toEqual([
      { label: "Subtotal", value: "£8.50" },
      { label: "Discount (10% off)", value: "−£0.85" },
      { label: "Delivery fee", value: "£2.50" },
    ]);
  });

  test("lists only the confirmed part of the refunds", () => {
    expect(buildReceipt({ refundedPence: 350, owedPence: 250 }).refund).toBe("−£1.00");
  });

  test("dates the order in the shop's time zone", () => {
    expect(buildReceipt({ createdAt: "2027-07-01T23:30:00.000Z" }).orderDetails).toContainEqual({
      label: "Placed",
      value: "Fri 2 Jul 2027, 00:30",
    });
  });

  test("omits contact details that the shop has not entered", () => {
    expect(createReceipt(buildOrder(), DEFAULT_SHOP_SETTINGS).shopContactLines).toEqual([]);
  });
});

describe("hasReceipt", () => {
  test.each([
    ["a placed order", false, buildTrackedOrder("placed")],
    ["an accepted cash order", true, buildTrackedOrder("accepted")],
    [
      "a card order before capture",
      false,
      buildTrackedOrder("accepted", { paymentStatus: "authorised" }),
    ],
    [
      "a cancelled cash order",
      false,
      buildTerminatedOrder(buildTrackedOrder("accepted"), "staff_cancellation"),
    ],
    [
      "a paid no-show",
      true,
      buildTerminatedOrder(buildTrackedOrder("ready", PAID_CARD_FIELDS), "no_show"),
    ],
  ])("for %s is %s", (_description, expected, order) => {
    expect(hasReceipt(order)).toBe(expected);
  });
});
