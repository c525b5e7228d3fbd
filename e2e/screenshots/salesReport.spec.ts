import { seedPastOrders } from "../../dev/seed/pastOrders";
import { buildOrder, buildOrderLine, buildSettings } from "../../dev/testing/builders";
import { writeOrders } from "../../dev/testing/orderSetup";
import { captureScreen, presetSession, seedDemoPhotos, test } from "../support";

test.beforeEach(async ({ page, backend }) => {
  await presetSession(page, await backend.createUser("manager"));
});

test("takings for each period", async ({ page, backend }) => {
  const now = new Date("2027-01-15T23:50Z");
  backend.clock.setNow(now);
  await seedDemoPhotos(backend);
  await seedPastOrders(backend.firestore, {
    settings: buildSettings(),
    now,
    customerUserId: "user-1",
  });
  await page.goto("/staff/sales-report");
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

test("takings while loading, failing, empty and offline", async ({ page, backend }) => {
  await page.route("**/api/getSalesReport", () => undefined);
  await page.goto("/staff/sales-report");
  await page.getByRole("heading", { name: "Takings" }).waitFor();
  await captureScreen(page, "takings-loading");
  await page.route("**/api/getSalesReport", (route) => route.abort());
  await page.getByRole("radio", { name: "Today" }).click();
  await page.getByText("We couldn't load your takings").waitFor();
  await captureScreen(page, "takings-error");
  await page.unrouteAll();
  await page.getByRole("radio", { name: "30 days" }).click();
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
  await captureScreen(page, "takings-offline-long-text");
});
