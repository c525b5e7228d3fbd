import { SIGN_IN_CODE_LIFETIME_MINUTES } from "@/domain/accounts";
import type { Mail } from "../mail/mailer";

const INSTRUCTION = `Enter it in the Lantern Lane app. It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`;
const FOOTNOTE =
  "Didn't ask for a code? You can ignore this email. We'll never ask you for a code by phone or message.";

/** Uses a table and inline styles, because many mail clients support no other layout. */
function renderHtml(code: string): string {
  return `<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Your sign-in code</title>
</head>
<body style="margin:0;padding:24px 16px;background:#F5F5F4;color:#1C1917;font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px">
    <tr>
      <td style="padding:20px 24px;border-radius:16px 16px 0 0;background:#B91C1C;color:#FFFFFF;font-size:20px;font-weight:700">Lantern Lane</td>
    </tr>
    <tr>
      <td style="padding:24px;border-radius:0 0 16px 16px;background:#FFFFFF">
        <h1 style="margin:0;font-size:22px">Your sign-in code</h1>
        <p style="margin:16px 0;padding:16px;border-radius:12px;background:#F5F5F4;font-size:36px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
        <p style="margin:0;font-size:16px;line-height:24px">${INSTRUCTION}</p>
      </td>
    </tr>
    <tr>
      <td style="padding:16px 24px;color:#57534E;font-size:13px;line-height:20px">${FOOTNOTE}</td>
    </tr>
  </table>
</body>
</html>`;
}

export function createCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Lantern Lane sign-in code`,
    text: `Your sign-in code is ${code}\n\n${INSTRUCTION}\n\n${FOOTNOTE}\n`,
    html: renderHtml(code),
  };
}
