import { getIncorrectCode, readMailedCode } from "../../dev/testing/signInCodes";
import { captureScreen, expect, test } from "../support";
import { getCodeField, submitEmail } from "../support/signIn";

const EMAIL = "sam.lee@example.com";

test("email step", async ({ page, backend, context }) => {
  await page.goto("/sign-in");
  await expect(page.getByLabel("Email address")).toBeVisible();
  await captureScreen(page, "sign-in-email");

  await submitEmail(page, "sam.lee@");
  await expect(page.getByText(/^Enter an email address/)).toBeVisible();
  await captureScreen(page, "sign-in-invalid-email");

  backend.overrideDependencies({
    mailer: { sendMail: () => Promise.reject(new Error("Connection refused")) },
  });
  await submitEmail(page, EMAIL);
  await expect(page.getByText(/^We couldn't send the email/)).toBeVisible();
  await captureScreen(page, "sign-in-mail-error");

  await context.setOffline(true);
  await expect(page.getByText(/Signing in needs a connection/)).toBeVisible();
  await captureScreen(page, "sign-in-offline");
});

test("code step", async ({ page, backend }) => {
  await page.goto("/sign-in");
  await submitEmail(page, EMAIL);
  await getCodeField(page).fill("481");
  await captureScreen(page, "sign-in-code");

  const code = getIncorrectCode(readMailedCode(backend));
  const pendingRoute = new Promise((resolve) =>
    page.route("**/api/verifyCode", resolve, { times: 1 }),
  );
  await getCodeField(page).fill(code);
  await expect(page.getByText("Checking your code…")).toBeVisible();
  await captureScreen(page, "sign-in-verifying");

  await (await pendingRoute).continue();
  await expect(page.getByText(/4 tries left/)).toBeVisible();
  await captureScreen(page, "sign-in-incorrect-code");

  for (let index = 0; index < 3; index++) {
    await expect(backend.api.call("verifyCode", { email: EMAIL, code })).rejects.toThrow();
  }
  await getCodeField(page).fill(code);
  await expect(page.getByText(/^Too many wrong codes/)).toBeVisible();
  await captureScreen(page, "sign-in-lockout");
});

test("code email", async ({ page, backend }) => {
  await backend.api.call("requestCode", { email: EMAIL });
  await page.setContent(backend.mailer.sentMails[0].html);
  await captureScreen(page, "sign-in-code-email");
});
