import { screen, waitFor } from "@testing-library/react-native";
import { buildProfile } from "../../../dev/testing/builders";
import { createFakeAppleSignIn } from "../../../dev/testing/fakes/appleSignIn";
import { createFakeNetworkMonitor } from "../../../dev/testing/fakes/networkMonitor";
import { renderApp } from "../../../dev/testing/renderApp";
import { pressControl } from "../../../dev/testing/screenActions";

const UNRENDERABLE_PROFILE = buildProfile({ name: null });

function throwTestError() {
  throw new Error("Test failure");
}

test("leads from an unknown link to Home", async () => {
  await renderApp("/no-such-page");

  await pressControl("Back to Home");

  await waitFor(() => expect(screen).toHavePathname("/"));
});

describe("error boundary", () => {
  const services = { appleSignIn: createFakeAppleSignIn({ SignInButton: throwTestError }) };
  let consoleErrorSpy;

  // React logs each error that a boundary catches.
  beforeEach(() => {
    consoleErrorSpy = jest.spyOn(console, "error").mockImplementation();
  });
  afterEach(() => consoleErrorSpy.mockRestore());

  test("reports a screen that throws", async () => {
    const reportError = jest.fn();

    await renderApp("/sign-in", { handlers: { reportError }, services });

    expect(await screen.findByText("Something went wrong")).toBeOnTheScreen();
    expect(reportError.mock.lastCall[0]).toMatchObject({
      source: "render",
      message: "Error: Test failure",
    });
  });

  test.each([
    ["/sign-in", { services }],
    ["/account", { role: "customer", handlers: { getProfile: () => UNRENDERABLE_PROFILE } }],
  ])("leads from a failed %s to Home", async (url, renderOptions) => {
    await renderApp(url, renderOptions);

    await pressControl("Back to Home");

    await waitFor(() => expect(screen).toHavePathname("/"));
  });

  test.each([
    ["Try again", "/privacy"],
    ["Back to Home", "/"],
  ])("restarts a failed root layout with %s", async (buttonName, expectedPathname) => {
    const networkMonitor = createFakeNetworkMonitor();
    jest.spyOn(networkMonitor, "subscribeToConnection").mockImplementationOnce(throwTestError);
    await renderApp("/privacy", { services: { networkMonitor } });

    await pressControl(buttonName);

    await screen.findAllByRole("heading");
    await waitFor(() => expect(screen).toHavePathname(expectedPathname));
    expect(screen.queryByText("Something went wrong")).toBeNull();
  });
});
