import { screen } from "@testing-library/react-native";
import { buildDailyHours, buildSettings } from "../../../dev/testing/builders";
import { renderApp } from "../../../dev/testing/renderApp";
import { renderWithHandler, renderWithShop } from "../../../dev/testing/renderSettings";
import { fillField, pressControl } from "../../../dev/testing/screenActions";

const MANAGER = {
  id: "user-1",
  email: "sam@example.com",
  name: "Sam",
  role: "manager",
  hasSignedIn: true,
};
const STAFF = {
  id: "user-2",
  email: "mei@example.com",
  name: "Mei",
  role: "staff",
  hasSignedIn: true,
};

describe("Settings", () => {
  test("hides the manager's sections from staff", async () => {
    await renderApp("/staff/settings", { role: "staff" });

    await screen.findByText("Signed in as staff");
    expect(screen.queryByText("Opening hours")).toBeNull();
  });

  test("returns to the customer app", async () => {
    await renderApp("/staff/settings", { role: "staff" });

    await pressControl(/Back to the customer app/);

    expect(screen).toHavePathname("/");
  });

  test("says when no card processor is connected", async () => {
    await renderWithShop("/staff/settings", { paymentMethods: ["cash"] });

    expect(await screen.findByText(/No card processor is connected/)).toBeOnTheScreen();
  });

  test("pauses for the chosen duration", async () => {
    const setPause = await renderWithHandler("/staff/settings", "setPause", { role: "staff" });

    await pressControl("Pause");
    await pressControl(/40 minutes/, "radio");
    await pressControl("Pause orders");

    expect(setPause).toHaveBeenCalledWith({ pause: 40 });
  });
});

test("the checklist leads to its first incomplete step", async () => {
  await renderApp("/staff/manage/setup", {
    role: "manager",
    settings: buildSettings({ hours: buildDailyHours() }),
  });

  await pressControl("Set opening hours");

  expect(screen).toHavePathname("/staff/manage/hours");
});

describe("Team", () => {
  const handlers = { listTeam: () => [MANAGER, STAFF] };

  test("grants the staff role by default", async () => {
    const grantRole = await renderWithHandler("/staff/manage/team", "grantRole", { handlers });

    await pressControl("Add someone");
    await fillField("Email address", "Jo@Example.com");
    await pressControl("Add to team");

    expect(grantRole).toHaveBeenCalledWith({ email: "jo@example.com", role: "staff" });
  });

  test("refuses to add an existing member", async () => {
    await renderWithHandler("/staff/manage/team", "grantRole", { handlers });

    await pressControl("Add someone");
    await fillField("Email address", MANAGER.email);
    await pressControl("Add to team");

    expect(screen.getByText("They're already on the team.")).toBeOnTheScreen();
  });

  test("offers the last manager no removal", async () => {
    await renderApp("/staff/manage/team", { role: "manager", handlers });

    await pressControl(/Sam/);

    await screen.findByText(/You're the only manager/);
    expect(screen.queryByText("Remove from team")).toBeNull();
  });
});
