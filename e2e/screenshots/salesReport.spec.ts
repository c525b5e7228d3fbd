import { seedPastOrders } from "../../dev/seed/pastOrders";
import { buildOrder, buildOrderLine, buildSettings } from "../../dev/testing/builders";
import { writeOrders } from "../../dev/testing/orderSetup";
import { captureScreen, seedDemoPhotos, test } from "../support";
import { openBoard } from "../support/board";
import { captureLoadingAndError } from "../support/staffCapture";

const path = "/staff/sales-report";

test("each period", async ({ page, backend }) => {
  const now = new Date("2027-01-15T23:50Z");
  backend.clock.setNow(now);
  await seedDemoPhotos(backend);
  await seedPastOrders(backend.firestore, {
    settings: buildSettings(),
    now,
    customerUserId: "user-1",
  });
  await openBoard(page, backend, { role: "manager", path });
  await page.getByText("Best sellers").waitFor();
  await captureScreen(page, "takings-week", { includesTablet: true });
  await page.getByRole("button", { name: "Day by day" }).click();
  await captureScreen(page, "takings-day-list");
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("radio", { name: "30 days" }).click();
  await page.getByText("17 Dec").waitFor();
  await captureScreen(page, "takings-month");
  await page.getByText("Takings include delivery fees").scrollIntoViewIfNeeded();
  await captureScreen(page, "takings-adjustments");
  await page.getByRole("radio", { name: "Today" }).click();
  await page.getByRole("button", { name: "Hour by hour" }).waitFor();
  await captureScreen(page, "takings-today");
});

test("loading and error", ({ page, backend }) =>
  captureLoadingAndError(page, backend, { name: "takings", path, callName: "getSalesReport" }));

test("empty, then offline with long text", async ({ page, backend }) => {
  await openBoard(page, backend, { role: "manager", path });
  await page.getByText("No takings yet").waitFor();
  await captureScreen(page, "takings-empty");

  const lines = [
    buildOrderLine({
      nameSnapshot: "Grandmother's Slow-Braised Pork Belly with Preserved Mustard Greens",
      quantity: 20,
    }),
  ];
  await writeOrders(backend.firestore, [
    buildOrder({ status: "completed", paymentStatus: "paid", totalPence: 12_345_678, lines }),
  ]);
  await page.reload();
  await page.getByText("Best sellers").waitFor();
  await page.context().setOffline(true);
  await page.getByText("Not receiving orders").waitFor();
  await captureScreen(page, "takings-offline-long-text");
});
