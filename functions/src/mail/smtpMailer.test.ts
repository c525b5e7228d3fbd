import { simpleParser } from "mailparser";
import { once } from "node:events";
import { SMTPServer } from "smtp-server";
import { LOOPBACK_HOST } from "../../../dev/environment";
import { createSmtpMailer } from "./smtpMailer";

const MAIL = {
  to: "sam@example.com",
  subject: "Your £8.50 receipt",
  text: "Thanks!",
  html: "<p>Thanks!</p>",
};

let server;
let receivedMails;

/** Starts an SMTP server, and returns a mailer that is connected to it. */
async function startMailServer(serverOptions = {}, mailerOptions = {}) {
  receivedMails = [];
  server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope, user }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      receivedMails.push({ ...(await simpleParser(stream)), recipients, user });
      callback();
    },
    ...serverOptions,
  });
  const listener = server.listen(0, LOOPBACK_HOST);
  await once(listener, "listening");
  return createSmtpMailer({
    host: LOOPBACK_HOST,
    port: listener.address().port,
    senderAddress: "orders@example.com",
    requiresTls: false,
    ...mailerOptions,
  });
}

afterEach(() => new Promise((resolve) => server.close(resolve)));

test("delivers the subject, text and HTML to the recipient", async () => {
  const mailer = await startMailServer();

  await mailer.sendMail(MAIL);

  const { to, ...content } = MAIL;
  expect(receivedMails).toMatchObject([{ ...content, recipients: [to] }]);
});

test("names the shop as the sender", async () => {
  const mailer = await startMailServer();

  await mailer.sendMail(MAIL);

  expect(receivedMails[0].from.value).toEqual([
    { name: "Lantern Lane", address: "orders@example.com" },
  ]);
});

test("authenticates with the configured credentials", async () => {
  const mailer = await startMailServer(
    {
      onAuth: ({ username, password }, _session, callback) =>
        callback(null, { user: `${username}:${password}` }),
    },
    { credentials: { user: "shop", password: "test-password" } },
  );

  await mailer.sendMail(MAIL);

  expect(receivedMails[0].user).toBe("shop:test-password");
});

test("keeps a line break in the subject from starting a header", async () => {
  const mailer = await startMailServer();

  await mailer.sendMail({ ...MAIL, subject: "Hello\r\nCc: other@example.com" });

  expect(receivedMails[0].headers.has("cc")).toBe(false);
});

test("sends nothing to a server without TLS by default", async () => {
  const mailer = await startMailServer({}, { requiresTls: undefined });

  await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({ code: "ETLS" });
  expect(receivedMails).toEqual([]);
});

test("rejects when the server refuses the recipient", async () => {
  const mailer = await startMailServer({
    onRcptTo: (_address, _session, callback) => callback(new Error("No such mailbox")),
  });

  await expect(mailer.sendMail(MAIL)).rejects.toThrow("No such mailbox");
});

test("times out when the server never answers", async () => {
  const mailer = await startMailServer({ onConnect: () => undefined }, { timeoutMs: 200 });

  await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({ code: "ETIMEDOUT" });
});
