import { reportError, reportUncaughtErrors } from "@/services/reportError";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildProfile } from "../../../dev/testing/builders";
import { createFakeApiClient } from "../../../dev/testing/fakes/apiClient";
import { createFakeAppleSignIn } from "../../../dev/testing/fakes/appleSignIn";
import { createFakeNetworkMonitor } from "../../../dev/testing/fakes/networkMonitor";
import { renderApp } from "../../../dev/testing/renderApp";

const receiveReport = jest.fn();
const handlers = { reportError: receiveReport };
const api = createFakeApiClient(handlers);

function throwTestError() {
  throw new Error("Test failure");
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

beforeEach(() => receiveReport.mockReset());

test("leads from an unknown link to Home", async () => {
  await renderApp("/no-such-page");

  await pressButton("Back to Home");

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
    await renderApp("/sign-in", { handlers, services });

    expect(await screen.findByText("Something went wrong")).toBeOnTheScreen();
    expect(receiveReport.mock.lastCall[0]).toMatchObject({
      source: "render",
      message: "Error: Test failure",
    });
  });

  test.each(["/sign-in", "/account"])("leads from a failed %s to Home", async (url) => {
    await renderApp(url, {
      role: url === "/account" ? "customer" : undefined,
      handlers: { getProfile: () => buildProfile({ name: null }) },
      services,
    });

    await pressButton("Back to Home");

    await waitFor(() => expect(screen).toHavePathname("/"));
  });

  test.each([
    ["Try again", "/privacy"],
    ["Back to Home", "/"],
  ])("restarts a failed root layout with %s", async (buttonName, expectedPathname) => {
    const networkMonitor = createFakeNetworkMonitor();
    jest.spyOn(networkMonitor, "subscribeToConnection").mockImplementationOnce(throwTestError);
    await renderApp("/privacy", { services: { networkMonitor } });

    await pressButton(buttonName);

    await screen.findAllByRole("heading");
    await waitFor(() => expect(screen).toHavePathname(expectedPathname));
    expect(screen.queryByText("Something went wrong")).toBeNull();
  });
});

describe("reportError", () => {
  test("drops a report that the server refuses", async () => {
    receiveReport.mockRejectedValue(new Error("Unreachable"));

    await expect(reportError(api, new Error("Test failure"), "exception")).resolves.toBeUndefined();
  });

  test("truncates a report to the server's size limit", async () => {
    await reportError(api, new Error("麵".repeat(10_000)), "exception");

    const [{ message, stack }] = receiveReport.mock.lastCall;
    expect(Buffer.byteLength(message + stack)).toBeLessThanOrEqual(8000);
  });

  test("sends only the type of a thrown value that is not an Error", async () => {
    await reportError(api, buildProfile(), "rejection");

    expect(receiveReport.mock.lastCall[0]).toMatchObject({
      message: "NonError: type=object",
      stack: "",
    });
  });
});

describe("reportUncaughtErrors", () => {
  const defaultHandler = jest.fn();
  const enablePromiseRejectionTracker = jest.fn();

  beforeEach(() => {
    jest.useFakeTimers();
    defaultHandler.mockClear();
    globalThis.HermesInternal = { enablePromiseRejectionTracker };
    ErrorUtils.setGlobalHandler(defaultHandler);
    reportUncaughtErrors(api);
  });

  test("reports an uncaught error and passes it on", () => {
    const error = new Error("Test failure");

    ErrorUtils.getGlobalHandler()(error, false);

    expect(receiveReport.mock.lastCall[0].source).toBe("exception");
    expect(defaultHandler).toHaveBeenCalledWith(error, false);
  });

  test("delays a fatal error by at most 2 seconds for its report", async () => {
    receiveReport.mockReturnValue(new Promise(() => undefined));

    ErrorUtils.getGlobalHandler()(new Error("Test failure"), true);

    await jest.advanceTimersByTimeAsync(1999);
    expect(defaultHandler).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(defaultHandler).toHaveBeenCalledTimes(1);
  });

  test("reports an unhandled rejection", () => {
    const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

    onUnhandled(1, new Error("Test failure"));

    expect(receiveReport.mock.lastCall[0].source).toBe("rejection");
  });
});
