import { CODE_RATE_LIMITS, type CodeRateLimits } from "../auth/codeRateLimits";
import { generateRandomCode } from "../auth/generateRandomCode";
import type { Mailer } from "../mail/mailer";
import { createSmtpMailer, type SmtpConfig } from "../mail/smtpMailer";
import {
  createAppleTokenRevoker,
  type AppleRevokerConfig,
  type AppleTokenRevoker,
} from "./appleTokenRevoker";

export type AccountDependencies = {
  mailer: Mailer;
  appleTokenRevoker: AppleTokenRevoker;
  generateSignInCode(email: string): string;
  getCodeRateLimits(email: string): CodeRateLimits;
};

type AccountConfig = AppleRevokerConfig & { smtp: SmtpConfig };

export function createProductionAccountDependencies(config: AccountConfig): AccountDependencies {
  return {
    mailer: createSmtpMailer(config.smtp),
    appleTokenRevoker: createAppleTokenRevoker(config),
    generateSignInCode: generateRandomCode,
    getCodeRateLimits: () => CODE_RATE_LIMITS,
  };
}
