import { expect, test } from "./support";
import { pressButtons } from "./support/actions";
import { openBoard } from "./support/board";

test("a removed staff account is refused on its next call and loses staff mode", async ({
  page,
  secondPage: staffPage,
  backend,
}) => {
  const staff = await openBoard(staffPage, backend);
  await expect(staffPage.getByText("No new orders")).toBeVisible();
  await openBoard(page, backend, { role: "manager", path: "/staff/manage/team" });

  await pressButtons(page, staff.email, "Remove from team", "Remove");

  await expect(page.getByText("No staff yet")).toBeVisible();
  await expect(staff.api.call("listLiveOrders", {})).rejects.toMatchObject({
    errorCode: "permission_denied",
  });
  await expect(staffPage.getByText("Staff only")).toBeVisible();
});

test("a closed date closes the shop to customers", async ({ page, backend }) => {
  await openBoard(page, backend, { role: "manager", path: "/staff/settings" });

  await pressButtons(page, /^Closed dates/, "Add closed dates", "Close on this day");
  await expect(page.getByRole("dialog")).toBeHidden();
  await pressButtons(page, "Back", /^Back to the customer app/);

  await expect(page.getByText("Opens tomorrow at 17:00")).toBeVisible();
});
