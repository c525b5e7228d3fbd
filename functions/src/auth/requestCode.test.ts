import axios from "axios";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";
import { requestMailedCode } from "../../../dev/testing/signInCodes";
import { generateEmailAddress } from "../../../dev/testing/testBackend";

jest.mock("firebase-functions/logger");

const backend = setUpTestBackend();
const failingMailer = { sendMail: () => Promise.reject(new Error("Connection refused")) };
let email;

beforeEach(() => {
  email = generateEmailAddress("sam");
});

function requestCode(address = email) {
  return backend.api.call("requestCode", { email: address });
}

function requestCodeFrom(ipAddress) {
  return axios.post(
    `${backend.functionsUrl}/api/requestCode`,
    { data: { email: generateEmailAddress("guest") } },
    { headers: { "X-Forwarded-For": ipAddress }, validateStatus: null },
  );
}

async function exhaustIpAddressLimit(ipAddress) {
  for (let index = 0; index < 60; index++) await requestCodeFrom(ipAddress);
}

async function exhaustHourlyEmailLimit() {
  for (let index = 0; index < 5; index++) {
    await requestCode();
    backend.clock.advanceMinutes(5);
  }
}

test("mails a six-digit code as text and HTML", async () => {
  const code = await requestMailedCode(backend, email);

  expect(backend.mailer.sentMails).toEqual([
    {
      to: email,
      subject: `${code} is your Lantern Lane sign-in code`,
      text: expect.stringContaining("10 minutes"),
      html: expect.stringContaining(code),
    },
  ]);
});

test("trims and lower-cases the address", async () => {
  await requestCode(`  ${email.toUpperCase()} `);

  expect(backend.mailer.sentMails[0].to).toBe(email);
});

test("refuses a malformed address", async () => {
  await expect(requestCode("sam@")).rejects.toThrow("Enter an email address");
});

test("answers alike whether or not the account exists", async () => {
  const customer = await backend.createUser("customer");

  expect(await requestCode(customer.email)).toEqual(await requestCode(email));
});

test("creates no account before the code is verified", async () => {
  await requestCode();

  expect((await backend.auth.getUsers([{ email }])).users).toEqual([]);
});

test("stores neither the code nor the address", async () => {
  const code = await requestMailedCode(backend, email);

  const [document] = (await backend.firestore.collection("signInCodes").get()).docs;

  const storedText = JSON.stringify([document.id, document.data()]);
  expect(storedText).not.toContain(`"${code}"`);
  expect(storedText).not.toContain(email);
});

describe("rate limits", () => {
  test("refuses a second code within 30 seconds", async () => {
    await requestCode();

    await expect(requestCode()).rejects.toThrow(/one code every 30 seconds. Try again in \d+ sec/);
  });

  test("sends another code after 30 seconds", async () => {
    await requestCode();
    backend.clock.advanceMinutes(0.5);

    await requestCode();

    expect(backend.mailer.sentMails).toHaveLength(2);
  });

  test("sends one mail for concurrent requests", async () => {
    await Promise.allSettled([requestCode(), requestCode(), requestCode()]);

    expect(backend.mailer.sentMails).toHaveLength(1);
  });

  test("refuses a sixth code within an hour", async () => {
    await exhaustHourlyEmailLimit();

    await expect(requestCode()).rejects.toThrow("5 codes an hour. Try again in 35 minutes.");
  });

  test("sends a sixth code an hour after the first", async () => {
    await exhaustHourlyEmailLimit();
    backend.clock.advanceMinutes(35);

    await requestCode();

    expect(backend.mailer.sentMails).toHaveLength(6);
  });

  test("allows each IP address 60 codes an hour", async () => {
    await exhaustIpAddressLimit("192.0.2.1");

    expect(backend.mailer.sentMails).toHaveLength(60);
    expect((await requestCodeFrom("192.0.2.1")).status).toBe(429);
    expect((await requestCodeFrom("192.0.2.2")).status).toBe(200);
  });
});

describe("when the mail server fails", () => {
  test("says that the email was not sent", async () => {
    backend.overrideDependencies({ mailer: failingMailer });

    await expect(requestCode()).rejects.toMatchObject({ errorCode: "mail_unavailable" });
  });

  test("allows an immediate retry", async () => {
    backend.overrideDependencies({ mailer: failingMailer });
    await expect(requestCode()).rejects.toThrow();
    backend.overrideDependencies({ mailer: backend.mailer });

    await requestCode();

    expect(backend.mailer.sentMails).toHaveLength(1);
  });

  test("keeps the previous code valid", async () => {
    const code = await requestMailedCode(backend, email);
    backend.clock.advanceMinutes(1);
    backend.overrideDependencies({ mailer: failingMailer });
    await expect(requestCode()).rejects.toThrow();

    expect(await backend.api.call("verifyCode", { email, code })).toHaveProperty("customToken");
  });
});
