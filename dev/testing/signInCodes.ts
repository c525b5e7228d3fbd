import type { TestBackend } from "./testBackend";

/** Returns the code in the most recent mail that `backend` sent. */
export function readMailedCode({ mailer }: TestBackend): string {
  const code = mailer.sentMails.at(-1)?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`No sign-in code was sent: mailCount=${mailer.sentMails.length}`);
  return code;
}

export async function requestMailedCode(backend: TestBackend, email: string): Promise<string> {
  await backend.api.call("requestCode", { email });
  return readMailedCode(backend);
}

export function getIncorrectCode(correctCode: string): string {
  return correctCode === "000000" ? "111111" : "000000";
}
