import { expect, test } from "@playwright/test";
import { TEST_LOGIN_CODE, TEST_LOGIN_EMAILS } from "../dev/testLogins";
import { getOrderCard, selectColumn } from "./support/board";
import { getCodeField, submitEmail } from "./support/signIn";

// Other specs have a backend of their own. This one uses the seeded shop in the Functions emulator.

async function signInAsTestLogin(page, role) {
  await submitEmail(page, TEST_LOGIN_EMAILS[role]);
  await getCodeField(page).fill(TEST_LOGIN_CODE);
}

test("the test logins take a demo shop order from the menu to completed and paid", async ({
  context,
}) => {
  const staffPage = await context.newPage();
  await staffPage.goto("/account");
  await staffPage.getByRole("button", { name: "Sign in", exact: true }).click();
  await signInAsTestLogin(staffPage, "staff");
  await staffPage.getByRole("button", { name: "Staff mode" }).click();

  const customerPage = await context.newPage();
  await customerPage.goto("/menu");
  await customerPage.getByRole("button", { name: "Add Chicken Satay" }).click();
  await customerPage.getByRole("button", { name: "View basket" }).click();
  await customerPage.getByRole("button", { name: /^Checkout/ }).click();
  await signInAsTestLogin(customerPage, "customer");
  await customerPage.getByRole("radio", { name: "Cash" }).click();
  await customerPage.getByRole("button", { name: /^Place order/ }).click();
  const heading = await customerPage.getByRole("heading", { name: /^Order \d+/ }).innerText();

  const orderCard = getOrderCard(staffPage, Number(heading.replace("Order ", "")));
  await orderCard.getByRole("button", { name: /^Accept/ }).click();
  await selectColumn(staffPage, "Accepted");
  await orderCard.getByRole("button", { name: /^Start preparing/ }).click();
  await orderCard.getByRole("button", { name: /^Mark ready/ }).click();
  await selectColumn(staffPage, "Ready");
  await orderCard.getByRole("button", { name: /^Collected and paid/ }).click();

  await expect(customerPage.getByText("Paid in cash")).toBeVisible();
});
