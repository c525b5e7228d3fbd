import { createTransport } from "nodemailer";
import type { Mailer } from "./mailer";

const SENDER_NAME = "Lantern Lane";
/** Applies to each SMTP step, so that a stalled server fails before the app's 15 s timeout. */
const DEFAULT_TIMEOUT_MS = 6000;

export type SmtpConfig = {
  host: string;
  /** Port 465 uses TLS from the start. Any other port upgrades with STARTTLS. */
  port: number;
  credentials?: { user: string; password: string };
  senderAddress: string;
  /** True by default: mail and credentials are never sent to a server that offers no TLS. */
  requiresTls?: boolean;
  timeoutMs?: number;
};

export function createSmtpMailer({
  host,
  port,
  credentials,
  senderAddress,
  requiresTls = true,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: SmtpConfig): Mailer {
  const transport = createTransport({
    host,
    port,
    auth: credentials && { user: credentials.user, pass: credentials.password },
    requireTLS: requiresTls,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: { name: SENDER_NAME, address: senderAddress } });
    },
  };
}
