import { redirectSystemPath } from "./redirectSystemPath";

const RETURN_URL = "lanternlane://payment-return?reference=1";

test("keeps a running app on its screen when the payment page returns", () => {
  expect(redirectSystemPath({ path: RETURN_URL, initial: false })).toBeNull();
});

test("opens Home when the payment page starts the app", () => {
  expect(redirectSystemPath({ path: RETURN_URL, initial: true })).toBe("/");
});

test("leaves other links unchanged", () => {
  expect(redirectSystemPath({ path: "lanternlane://menu", initial: false })).toBe(
    "lanternlane://menu",
  );
});
