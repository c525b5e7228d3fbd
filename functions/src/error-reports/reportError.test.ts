import * as logger from "firebase-functions/logger";
import { TEST_NOW } from "../../../dev/testing/builders";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";

jest.mock("firebase-functions/logger");

const REPORT = {
  source: "render",
  message: "TypeError: lines is undefined",
  stack: "at BasketScreen (index.bundle:1:2048)",
  platform: "ios",
  appVersion: "1.0.0",
};

const backend = setUpTestBackend();

beforeEach(() => jest.clearAllMocks());

function reportError(overrides = {}) {
  return backend.api.call("reportError", { ...REPORT, ...overrides });
}

async function exhaustRateLimit() {
  backend.overrideDependencies({ clock: { getNow: () => TEST_NOW } });
  for (let index = 0; index < 30; index++) await reportError();
}

test("logs the report without the caller's identity", async () => {
  const customer = await backend.createUser("customer");

  await customer.api.call("reportError", REPORT);

  const { message, ...appError } = REPORT;
  expect(logger.write.mock.calls).toEqual([
    [{ severity: "ERROR", message: `App error: ${message}`, appError }],
  ]);
});

test("redacts personal data in the message and the stack", async () => {
  await reportError({ message: "email=sam@example.com", stack: "phone=07700 900123" });

  expect(logger.write.mock.lastCall[0]).toMatchObject({
    message: "App error: email=[email]",
    appError: { stack: "phone=[phone]" },
  });
});

test("accepts a report of 8 kB", async () => {
  expect(await reportError({ message: "", stack: "a".repeat(8000) })).toEqual({});
});

test("measures the size limit in bytes", async () => {
  await expect(reportError({ stack: "麵".repeat(2700) })).rejects.toThrow("at most 8 kB");
});

test("refuses the 31st report in a minute from one IP address", async () => {
  await exhaustRateLimit();

  await expect(reportError()).rejects.toThrow("30 error reports a minute");
});

test("accepts reports again after a minute", async () => {
  await exhaustRateLimit();
  backend.overrideDependencies({ clock: backend.clock });
  backend.clock.advanceMinutes(1);

  expect(await reportError()).toEqual({});
});
