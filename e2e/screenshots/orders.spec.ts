import { createReceiptMail } from "../../functions/src/notifications/receiptMail";
import { buildOrderLine, buildSettings, TEST_NOW } from "../../dev/testing/builders";
import { buildDemoLine } from "../../dev/testing/demoOrders";
import { writeOrders } from "../../dev/testing/orderSetup";
import { DELIVERY_FIELDS, getTestInstant } from "../../dev/testing/boardOrders";
import {
  buildTerminatedOrder,
  buildTrackedOrder,
  PAID_CARD_FIELDS,
  priceDemoLines,
} from "../../dev/testing/trackedOrders";
import {
  captureScreen,
  expect,
  presetBasket,
  presetSession,
  seedDemoPhotos,
  test,
} from "../support";

const cashCollection = priceDemoLines([
  buildDemoLine("Chicken Chow Mein", 2, ["Large"]),
  { ...buildDemoLine("Har Gau"), note: "Chilli oil on the side" },
  buildDemoLine("Chicken Satay"),
]);
const cardDelivery = {
  ...cashCollection,
  ...DELIVERY_FIELDS,
  ...PAID_CARD_FIELDS,
  dealTitle: "10% off over £20",
  discountPence: 341,
  deliveryFeePence: 250,
  totalPence: 3319,
};
const longText = {
  ...cardDelivery,
  number: 12345,
  allergies: ["gluten", "crustaceans", "tree_nuts", "peanuts", "sesame", "sulphites"],
  lines: [
    buildOrderLine({
      nameSnapshot:
        "Slow-braised Szechuan Pork Belly with Preserved Mustard Greens and Steamed Buns",
      note: "Please pack the sauce separately, and write each guest's name on the lid of their box",
      quantity: 16,
      unitPricePence: 7716,
    }),
  ],
  totalPence: 123456,
};
const placedOrder = buildTrackedOrder("placed", { ...cardDelivery, paymentStatus: "authorised" });
const preparingOrder = buildTrackedOrder("preparing", { ...cardDelivery, allergies: ["peanuts"] });

const ORDERS_BY_STATE = {
  placed: placedOrder,
  unpaid: { ...placedOrder, placedAt: null, paymentStatus: "pending" },
  scheduled: buildTrackedOrder("accepted", {
    ...cashCollection,
    scheduledFor: getTestInstant(1470),
    readyAt: getTestInstant(1470),
  }),
  preparing: preparingOrder,
  late: { ...preparingOrder, originalReadyAt: getTestInstant(22), readyAt: getTestInstant(37) },
  ready: buildTrackedOrder("ready", cashCollection),
  refunded: buildTrackedOrder("completed", { ...cardDelivery, refundedPence: 620 }),
  rejected: buildTerminatedOrder(placedOrder, "staff_rejection", {
    rejectReason: "We're too busy right now.",
  }),
  "timed-out": buildTerminatedOrder(placedOrder, "acceptance_timeout"),
  cancelled: buildTerminatedOrder(
    buildTrackedOrder("placed", cashCollection),
    "customer_cancellation",
  ),
  "capture-failed": buildTerminatedOrder(
    buildTrackedOrder("accepted", cardDelivery),
    "capture_failure",
  ),
  "no-show": buildTerminatedOrder(buildTrackedOrder("out_for_delivery", cardDelivery), "no_show"),
  "long-text": buildTerminatedOrder(
    buildTrackedOrder("preparing", longText),
    "staff_cancellation",
    {
      rejectReason:
        "Our main wok burner has failed and the engineer can't come until tomorrow morning.",
    },
  ),
};

async function presetOrders(page, backend, orders) {
  const customer = await backend.createUser("customer");
  await writeOrders(
    backend.firestore,
    orders.map((order) => ({ ...order, userId: customer.userId })),
  );
  await presetSession(page, customer);
  return customer;
}

async function openOrder(page, backend, order) {
  await presetOrders(page, backend, [order]);
  await page.goto(`/order/${order.id}`);
  await expect(page.getByRole("button", { name: "Call shop" })).toBeVisible();
}

for (const [stateName, order] of Object.entries(ORDERS_BY_STATE)) {
  test(`tracking: ${stateName}`, async ({ page, backend }) => {
    await openOrder(page, backend, order);
    await captureScreen(page, `tracking-${stateName}`);
  });
}

test("tracking: offline and cancellation sheet", async ({ page, backend, context }) => {
  await openOrder(page, backend, placedOrder);
  await context.setOffline(true);
  await expect(page.getByText("Showing the last update.")).toBeVisible();
  await captureScreen(page, "tracking-offline");

  await context.setOffline(false);
  await page.getByRole("button", { name: "Cancel order" }).click();
  await captureScreen(page, "tracking-cancellation-sheet");
});

test("tracking: loading and not found", async ({ page, backend }) => {
  await presetOrders(page, backend, []);
  await page.goto(`/order/${placedOrder.id}`);
  await expect(page.getByText("We can't find that order")).toBeVisible();
  await captureScreen(page, "tracking-not-found");

  await page.route("**/getOrder", () => undefined);
  await page.reload();
  await expect(page.getByRole("heading", { name: "Your order" })).toBeVisible();
  await captureScreen(page, "tracking-loading");
});

test("receipt screen", async ({ page, backend }) => {
  await openOrder(page, backend, preparingOrder);
  await page.getByRole("button", { name: /^Receipt/ }).click();
  await expect(page.getByRole("heading", { name: "Receipt" })).toBeVisible();
  await captureScreen(page, "receipt-content");
});

test("receipt email", async ({ page }) => {
  const { html } = createReceiptMail({
    previousOrder: null,
    order: preparingOrder,
    settings: buildSettings(),
    now: TEST_NOW,
  });
  await page.setContent(html);
  await captureScreen(page, "receipt-email");
});

test("orders: list, Home cards and reorder", async ({ page, backend }) => {
  await seedDemoPhotos(backend);
  const dimSum = priceDemoLines([buildDemoLine("Siu Mai", 2), buildDemoLine("Char Siu Bao")]);
  const customer = await presetOrders(page, backend, [
    preparingOrder,
    buildTrackedOrder("completed", {
      ...cardDelivery,
      lines: [...cardDelivery.lines, buildOrderLine({ nameSnapshot: "Crispy Duck" })],
      number: 131,
      createdAt: getTestInstant(-1440),
    }),
    buildTerminatedOrder(
      buildTrackedOrder("placed", { ...dimSum, number: 97, createdAt: getTestInstant(-10_080) }),
      "customer_cancellation",
    ),
    buildTrackedOrder("completed", { ...longText, number: 12, createdAt: getTestInstant(-40_320) }),
  ]);
  await customer.api.call("updateProfile", { allergies: ["peanuts"] });
  await presetBasket(page, { lines: [buildDemoLine("Har Gau")] });
  await page.goto("/");
  await expect(page.getByText("Order again")).toBeVisible();
  await captureScreen(page, "orders-home-cards");

  await page.getByRole("tab", { name: "Orders" }).click();
  await expect(page.getByText("Order 97")).toBeVisible();
  await captureScreen(page, "orders-list");

  await page.getByRole("button", { name: "Reorder order 131" }).click();
  await captureScreen(page, "orders-replace-basket");

  await page.getByRole("button", { name: "Replace basket" }).click();
  await expect(page.getByText(/^1 item skipped/)).toBeVisible();
  await captureScreen(page, "orders-item-skipped");
});

test("orders: signed out, empty, error and loading", async ({ page, backend }) => {
  await page.goto("/orders");
  await expect(page.getByText("Sign in to continue")).toBeVisible();
  await captureScreen(page, "orders-signed-out");

  await presetOrders(page, backend, []);
  await page.reload();
  await expect(page.getByText("No orders yet")).toBeVisible();
  await captureScreen(page, "orders-empty");

  await page.route("**/listPastOrders", (route) => route.abort());
  await page.reload();
  await expect(page.getByText("We couldn't load your orders")).toBeVisible();
  await captureScreen(page, "orders-error");

  await page.route("**/listPastOrders", () => undefined);
  await page.reload();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "orders-loading");
});
