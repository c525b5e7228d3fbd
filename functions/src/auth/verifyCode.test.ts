import { exchangeCustomToken } from "../../../dev/emulatorClients";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";
import { getIncorrectCode, requestMailedCode } from "../../../dev/testing/signInCodes";
import { generateEmailAddress } from "../../../dev/testing/testBackend";

const backend = setUpTestBackend();
let email;

beforeEach(() => {
  email = generateEmailAddress("sam");
});

function verifyCode(code) {
  return backend.api.call("verifyCode", { email, code });
}

/** Returns the claims of the resulting ID token. */
async function signIn() {
  const { customToken } = await verifyCode(await requestMailedCode(backend, email));
  return backend.auth.verifyIdToken(await exchangeCustomToken(customToken));
}

/** Requests a code, then submits `attemptCount` incorrect ones. */
async function failAttempts(attemptCount) {
  const code = await requestMailedCode(backend, email);
  let lastError;
  for (let index = 0; index < attemptCount; index++) {
    lastError = await verifyCode(getIncorrectCode(code)).catch((error) => error);
  }
  return { code, lastError };
}

test("creates a verified account for a new address", async () => {
  expect(await signIn()).toMatchObject({ email, email_verified: true });
});

test("creates a customer profile for a new address", async () => {
  const { uid } = await signIn();

  const profile = await backend.firestore.doc(`profiles/${uid}`).get();

  expect(profile.data()).toMatchObject({ email, role: "customer" });
});

test("signs in to an existing account with its role", async () => {
  const staffMember = await backend.createUser("staff");
  email = staffMember.email;

  expect(await signIn()).toMatchObject({ uid: staffMember.userId, role: "staff" });
});

test("replaces an account that registered the address without verifying it", async () => {
  const unverifiedUser = await backend.auth.createUser({ email, password: "not-the-owner" });

  const { uid } = await signIn();

  expect(uid).not.toBe(unverifiedUser.uid);
  expect((await backend.auth.getUsers([{ uid: unverifiedUser.uid }])).users).toEqual([]);
});

test("refuses a disabled account", async () => {
  await backend.auth.createUser({ email, emailVerified: true, disabled: true });

  await expect(signIn()).rejects.toThrow("This account is suspended.");
});

test("accepts a code only once", async () => {
  const code = await requestMailedCode(backend, email);
  await verifyCode(code);

  await expect(verifyCode(code)).rejects.toMatchObject({ errorCode: "code_expired" });
});

test("accepts one of two concurrent uses of a code", async () => {
  const code = await requestMailedCode(backend, email);

  const results = await Promise.allSettled([verifyCode(code), verifyCode(code)]);

  expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
});

test("accepts a code after 9 minutes", async () => {
  const code = await requestMailedCode(backend, email);
  backend.clock.advanceMinutes(9);

  expect(await verifyCode(code)).toHaveProperty("customToken");
});

test("refuses a code after 10 minutes", async () => {
  const code = await requestMailedCode(backend, email);
  backend.clock.advanceMinutes(10);

  await expect(verifyCode(code)).rejects.toMatchObject({ errorCode: "code_expired" });
});

test("refuses the code of another address", async () => {
  const code = await requestMailedCode(backend, generateEmailAddress("other"));

  await expect(verifyCode(code)).rejects.toMatchObject({ errorCode: "code_expired" });
});

test("refuses a code that a newer one replaced", async () => {
  const firstCode = await requestMailedCode(backend, email);
  backend.clock.advanceMinutes(1);
  backend.overrideDependencies({ generateSignInCode: () => getIncorrectCode(firstCode) });
  await requestMailedCode(backend, email);

  await expect(verifyCode(firstCode)).rejects.toMatchObject({ errorCode: "code_incorrect" });
});

describe("lockout", () => {
  test("states the remaining attempts", async () => {
    const { lastError } = await failAttempts(4);

    expect(lastError.message).toBe("That code isn't right. You have 1 try left.");
  });

  test("accepts the correct code on the fifth attempt", async () => {
    const { code } = await failAttempts(4);

    expect(await verifyCode(code)).toHaveProperty("customToken");
  });

  test("refuses the correct code after five failures", async () => {
    const { code } = await failAttempts(5);

    await expect(verifyCode(code)).rejects.toMatchObject({ errorCode: "locked_out" });
  });

  test("sends no code to a locked address", async () => {
    await failAttempts(5);
    backend.clock.advanceMinutes(14);

    await expect(requestMailedCode(backend, email)).rejects.toMatchObject({
      errorCode: "locked_out",
    });
  });

  test("ends after 15 minutes", async () => {
    await failAttempts(5);
    backend.clock.advanceMinutes(15);

    expect(await signIn()).toMatchObject({ email });
  });

  test("keeps the failure count when a new code is sent", async () => {
    await failAttempts(3);
    backend.clock.advanceMinutes(1);

    const { lastError } = await failAttempts(2);

    expect(lastError.errorCode).toBe("locked_out");
  });

  test("doubles each time, up to 4 hours", async () => {
    const durations = [];
    for (let index = 0; index < 6; index++) {
      const { lastError } = await failAttempts(5);
      durations.push(lastError.message.match(/Try again in (.+)\./)[1]);
      backend.clock.advanceMinutes(240);
    }

    expect(durations).toEqual([
      "15 minutes",
      "30 minutes",
      "60 minutes",
      "2 hours",
      "4 hours",
      "4 hours",
    ]);
  });

  test("returns to 15 minutes after a successful sign-in", async () => {
    await failAttempts(5);
    backend.clock.advanceMinutes(15);
    await signIn();
    backend.clock.advanceMinutes(1);

    const { lastError } = await failAttempts(5);

    expect(lastError.message).toBe("Too many wrong codes. Try again in 15 minutes.");
  });

  test("counts every concurrent attempt", async () => {
    const code = await requestMailedCode(backend, email);

    await Promise.allSettled(Array.from({ length: 5 }, () => verifyCode(getIncorrectCode(code))));

    await expect(verifyCode(code)).rejects.toMatchObject({ errorCode: "locked_out" });
  });
});
