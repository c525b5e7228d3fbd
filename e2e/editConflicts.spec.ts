import { convertToDealInput, convertToMenuItemInput } from "@/domain/menu-editing";
import { findDemoMenuItem } from "../dev/testing/demoOrders";
import { expect, test } from "./support";
import { getField, pressButtons } from "./support/actions";
import { openBoard } from "./support/board";
import { openStaffMenu, readMenuItem } from "./support/staffMenu";

test("two managers' edits of one dish are both kept", async ({ page, backend }) => {
  await openStaffMenu(page, backend);
  await pressButtons(page, /^Chicken Satay/, "Edit dish");
  await getField(page, "Description (optional)").fill("Six skewers.");
  const otherManager = await backend.createUser("manager");
  await otherManager.api.call("saveMenuItem", {
    ...convertToMenuItemInput(findDemoMenuItem("Chicken Satay")),
    pricePence: 750,
  });

  await pressButtons(page, "Save dish");
  await expect(page.getByText("Price £7.50, was £6.90")).toBeVisible();
  await pressButtons(page, "Save my changes too");

  await expect
    .poll(() => readMenuItem(backend, "Chicken Satay"))
    .toMatchObject({ description: "Six skewers.", pricePence: 750 });
});

test("two managers' edits of one deal are both kept", async ({ page, backend }) => {
  const { api } = await backend.createUser("manager");
  const [deal] = await api.call("listDeals", {});
  await openBoard(page, backend, { role: "manager", path: `/staff/manage/deal/${deal.id}` });
  await getField(page, "Deal name").fill("Winter treat");
  await api.call("saveDeal", {
    ...convertToDealInput(deal, "Europe/London"),
    minSubtotalPence: 3300,
  });

  await pressButtons(page, "Save deal");
  await expect(page.getByText("Minimum spend: £33")).toBeVisible();
  await pressButtons(page, "Save my changes too");

  await expect
    .poll(() => api.call("listDeals", {}))
    .toContainEqual(expect.objectContaining({ title: "Winter treat", minSubtotalPence: 3300 }));
});

test("two managers' edits of the delivery settings are both kept", async ({
  page,
  secondPage,
  backend,
}) => {
  await openBoard(page, backend, { role: "manager", path: "/staff/settings" });
  await pressButtons(page, /^Delivery/);
  await getField(page, "Delivery fee").fill("3");
  await openBoard(secondPage, backend, { role: "manager", path: "/staff/manage/delivery" });
  await getField(secondPage, "Minimum order").fill("18");
  await pressButtons(secondPage, "Save");
  await expect(secondPage.getByText("Delivery settings saved")).toBeVisible();

  await pressButtons(page, "Save");
  await expect(page.getByText("Minimum order: £18.00")).toBeVisible();
  await pressButtons(page, "Save my changes too");

  await expect(page.getByText("3 km · £3 fee · £18 minimum")).toBeVisible();
});

test("one manager's consecutive edits do not conflict", async ({ page, backend }) => {
  await openBoard(page, backend, { role: "manager", path: "/staff/settings" });

  for (const dayName of ["Monday", "Tuesday"]) {
    await pressButtons(page, /^Opening hours/);
    await page.getByRole("switch", { name: `Open on ${dayName}` }).click();
    await pressButtons(page, "Save");
  }

  await expect(page.getByText("Open 5 days a week")).toBeVisible();
});
