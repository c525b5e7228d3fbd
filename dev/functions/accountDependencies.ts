import type { AccountDependencies } from "../../functions/src/accounts/accountDependencies";
import { CODE_RATE_LIMITS } from "../../functions/src/auth/codeRateLimits";
import { generateRandomCode } from "../../functions/src/auth/generateRandomCode";
import { createSmtpMailer } from "../../functions/src/mail/smtpMailer";
import { LOOPBACK_HOST, PORTS } from "../environment";
import { TEST_LOGIN_CODE, TEST_LOGIN_EMAILS } from "../testLogins";
import { createFakeAppleTokenRevoker } from "./fakeAppleTokenRevoker";

function isTestLogin(email: string): boolean {
  return Object.values(TEST_LOGIN_EMAILS).includes(email);
}

/** The test logins have a fixed code and no rate limit. Other addresses behave as in production. */
export function createDevAccountDependencies(): AccountDependencies {
  return {
    mailer: createSmtpMailer({
      host: LOOPBACK_HOST,
      port: PORTS.smtp,
      senderAddress: "orders@example.com",
      requiresTls: false,
    }),
    appleTokenRevoker: createFakeAppleTokenRevoker(),
    generateSignInCode: (email) => (isTestLogin(email) ? TEST_LOGIN_CODE : generateRandomCode()),
    getCodeRateLimits: (email) =>
      isTestLogin(email) ? { perEmail: [], perIpAddress: [] } : CODE_RATE_LIMITS,
  };
}
