import { CODE_RATE_LIMITS } from "../../functions/src/auth/codeRateLimits";
import { TEST_LOGIN_CODE, TEST_LOGIN_EMAILS } from "../testLogins";
import { createDevAccountDependencies } from "./accountDependencies";

const { generateSignInCode, getCodeRateLimits } = createDevAccountDependencies();

test.each(Object.values(TEST_LOGIN_EMAILS))("gives %s the fixed code", (email) => {
  expect(generateSignInCode(email)).toBe(TEST_LOGIN_CODE);
});

test("gives any other address random six-digit codes", () => {
  const codes = Array.from({ length: 200 }, () => generateSignInCode("sam@example.com"));

  expect(codes.filter((code) => !/^\d{6}$/.test(code))).toEqual([]);
  expect(new Set(codes).size).toBeGreaterThan(190);
});

test("sets no rate limit for a test login", () => {
  expect(getCodeRateLimits(TEST_LOGIN_EMAILS.staff)).toEqual({ perEmail: [], perIpAddress: [] });
});

test("sets the production rate limits for any other address", () => {
  expect(getCodeRateLimits("sam@example.com")).toBe(CODE_RATE_LIMITS);
});
