import { signInAsync } from "expo-apple-authentication";
import { createHash } from "node:crypto";
import { createAppleSignIn } from "./appleSignIn";

jest.mock("expo-apple-authentication");
jest.mock("expo-crypto", () => {
  const crypto = jest.requireActual("node:crypto");
  return {
    randomUUID: crypto.randomUUID,
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    digestStringAsync: async (algorithm, text) => crypto.hash(algorithm, text),
  };
});

const APPLE_RESPONSE = {
  user: "apple-user-1",
  identityToken: "identity-token",
  authorizationCode: "authorisation-code",
  fullName: { givenName: null, familyName: null },
};

beforeEach(() => signInAsync.mockResolvedValue(APPLE_RESPONSE));

test("sends Apple the SHA-256 hash of the raw nonce", async () => {
  const { rawNonce } = await createAppleSignIn().requestCredential();

  expect(signInAsync.mock.lastCall[0].nonce).toBe(
    createHash("sha256").update(rawNonce).digest("hex"),
  );
});

test("keeps the first authorisation's name for a second attempt", async () => {
  const appleSignIn = createAppleSignIn();
  signInAsync.mockResolvedValueOnce({
    ...APPLE_RESPONSE,
    fullName: { givenName: "Sam", familyName: "Lee" },
  });
  await appleSignIn.requestCredential();

  expect(await appleSignIn.requestCredential()).toMatchObject({ fullName: "Sam Lee" });
});

test("resolves to null when the user cancels", async () => {
  signInAsync.mockRejectedValueOnce(
    Object.assign(new Error("Cancelled"), { code: "ERR_REQUEST_CANCELED" }),
  );

  expect(await createAppleSignIn().requestCredential()).toBeNull();
});

test("rejects on any other failure", async () => {
  signInAsync.mockRejectedValueOnce(new Error("Request failed"));

  await expect(createAppleSignIn().requestCredential()).rejects.toThrow("Request failed");
});
