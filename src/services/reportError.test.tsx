import { buildProfile } from "../../dev/testing/builders";
import { createFakeApiClient } from "../../dev/testing/fakes/apiClient";
import { reportError, reportUncaughtErrors } from "./reportError";

const receiveReport = jest.fn();
const api = createFakeApiClient({ reportError: receiveReport });

beforeEach(() => receiveReport.mockReset());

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
