import AsyncStorage from "@react-native-async-storage/async-storage";
import { onIdTokenChanged, signOut } from "firebase/auth";
import { createFirebaseAuthentication } from "./authentication";

jest.mock("firebase/auth", () => ({ onIdTokenChanged: jest.fn(), signOut: jest.fn() }));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const ONLINE_STAFF_USER = {
  uid: "staff-1",
  getIdTokenResult: async () => ({ claims: { role: "staff" } }),
};

function buildOfflineUser(uid) {
  return { uid, getIdTokenResult: () => Promise.reject(new Error("auth/network-request-failed")) };
}

/** Returns the session of an app start at which Firebase restores `user`. */
async function restoreSession(user) {
  const listener = jest.fn();
  createFirebaseAuthentication({ currentUser: user }).subscribeToSession(listener);
  const [, handleTokenChange] = onIdTokenChanged.mock.lastCall;
  await handleTokenChange(user);
  return listener.mock.lastCall[0];
}

beforeEach(() => restoreSession(ONLINE_STAFF_USER));

test("an offline start with an expired token keeps the last known role", async () => {
  expect(await restoreSession(buildOfflineUser("staff-1"))).toMatchObject({ role: "staff" });
});

test("another account does not inherit the stored role", async () => {
  expect(await restoreSession(buildOfflineUser("customer-1"))).toMatchObject({ role: "customer" });
});

test("sign-out deletes the stored role", async () => {
  await restoreSession(null);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

describe("a failed token refresh", () => {
  function refreshWithError(code) {
    const currentUser = { getIdToken: () => Promise.reject({ code }) };
    const auth = { currentUser, authStateReady: async () => undefined };
    return createFirebaseAuthentication(auth).getIdToken(true);
  }

  beforeEach(() => signOut.mockClear());

  test.each(["auth/invalid-refresh-token", "auth/user-disabled", "auth/user-token-expired"])(
    "continues signed out after %s",
    async (code) => {
      expect(await refreshWithError(code)).toBeNull();
      expect(signOut).toHaveBeenCalledTimes(1);
    },
  );

  test("keeps the session after a network failure", async () => {
    const code = "auth/network-request-failed";

    await expect(refreshWithError(code)).rejects.toEqual({ code });
    expect(signOut).not.toHaveBeenCalled();
  });
});
