import { randomUUID } from "node:crypto";
import { DEMO_CATEGORIES } from "../../../dev/seed/demoShop";
import { buildSettings } from "../../../dev/testing/builders";
import { findStoredValues } from "../../../dev/testing/findStoredValues";
import { placeTestOrder } from "../../../dev/testing/orderSetup";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";
import { deleteAccount as handleDeletion } from "./deleteAccount";

jest.mock("firebase-functions/logger");

const DEFAULT_INPUT = { isAppleSignInAvailable: true, appleAuthorisationCode: null };

const backend = setUpTestBackend();
let customer;

beforeEach(async () => {
  await backend.seed({ settings: buildSettings(), categories: DEMO_CATEGORIES });
  customer = await backend.createUser("customer");
});

function deleteAccount(user = customer, overrides = {}) {
  return user.api.call("deleteAccount", { ...DEFAULT_INPUT, ...overrides });
}

async function hasAuthUser({ userId }) {
  return (await backend.auth.getUsers([{ uid: userId }])).users.length === 1;
}

test("deletes the Auth user", async () => {
  await deleteAccount();

  expect(await hasAuthUser(customer)).toBe(false);
});

describe("with an order in progress", () => {
  let order;

  beforeEach(async () => {
    order = await placeTestOrder(backend, customer);
  });

  test("refuses, and leaves the account active", async () => {
    await expect(deleteAccount()).rejects.toMatchObject({ errorCode: "order_in_progress" });

    expect(await customer.api.call("getProfile", {})).toMatchObject({ deletionRequestedAt: null });
  });

  test("succeeds once the order has ended", async () => {
    await customer.api.call("cancelOrder", { orderId: order.id });

    await deleteAccount();

    expect(await hasAuthUser(customer)).toBe(false);
  });
});

describe("managers", () => {
  test("refuses the last manager", async () => {
    const manager = await backend.createUser("manager");

    await expect(deleteAccount(manager)).rejects.toMatchObject({ errorCode: "last_manager" });
  });

  test("keeps one of two managers who delete their accounts concurrently", async () => {
    const managers = [await backend.createUser("manager"), await backend.createUser("manager")];

    await Promise.allSettled(managers.map((manager) => deleteAccount(manager)));

    expect((await Promise.all(managers.map(hasAuthUser))).sort()).toEqual([false, true]);
  });

  test("refuses a customer who becomes the last manager during the call", async () => {
    const manager = await backend.createUser("manager");
    jest.spyOn(backend.firestore, "runTransaction").mockImplementationOnce(async (update) => {
      await manager.api.call("grantRole", { email: customer.email, role: "manager" });
      await manager.api.call("removeRole", { email: manager.email });
      return backend.firestore.runTransaction(update);
    });

    await expect(deleteAccount()).rejects.toMatchObject({ errorCode: "last_manager" });
  });
});

describe("after a failure part-way", () => {
  beforeEach(async () => {
    jest
      .spyOn(backend.firestore, "recursiveDelete")
      .mockRejectedValueOnce(new Error("Unavailable"));
    await expect(deleteAccount()).rejects.toMatchObject({ errorCode: "internal" });
  });

  test("refuses new orders", async () => {
    await expect(placeTestOrder(backend, customer)).rejects.toMatchObject({
      errorCode: "account_deleted",
    });
  });

  test("completes on a retry", async () => {
    await deleteAccount();

    expect(await findStoredValues(backend.firestore, [customer.userId])).toEqual([]);
  });
});

test("a staff member loses their role even when the Auth user cannot be deleted", async () => {
  const staff = await backend.createUser("staff");
  jest.spyOn(backend.auth, "deleteUser").mockRejectedValueOnce(new Error("Unavailable"));
  await expect(deleteAccount(staff)).rejects.toMatchObject({ errorCode: "internal" });

  await expect(staff.api.call("listLiveOrders", {})).rejects.toMatchObject({
    errorCode: "permission_denied",
  });
});

// The handler is called directly: unlike production, the emulator refuses a deleted user's token.
test("succeeds again when the first answer was lost", async () => {
  await deleteAccount();

  expect(await handleDeletion({ ...backend, caller: customer }, DEFAULT_INPUT)).toEqual({
    needsManualAppleRevocation: false,
  });
});

describe("an account that is linked to Apple", () => {
  beforeEach(() =>
    backend.auth.updateUser(customer.userId, {
      providerToLink: { providerId: "apple.com", uid: randomUUID() },
    }),
  );

  test("stays active until an authorisation code is sent", async () => {
    await expect(deleteAccount()).rejects.toMatchObject({
      errorCode: "apple_authorisation_required",
    });

    expect(await customer.api.call("getProfile", {})).toMatchObject({ deletionRequestedAt: null });
  });

  test("has its Apple token revoked", async () => {
    const result = await deleteAccount(customer, { appleAuthorisationCode: "apple-code" });

    expect(backend.appleTokenRevoker.revocations).toEqual([
      { authorisationCode: "apple-code", idToken: customer.idToken },
    ]);
    expect(result.needsManualAppleRevocation).toBe(false);
  });

  test("is deleted from a device without Sign in with Apple", async () => {
    const result = await deleteAccount(customer, { isAppleSignInAvailable: false });

    expect(result.needsManualAppleRevocation).toBe(true);
    expect(await hasAuthUser(customer)).toBe(false);
  });

  test("is deleted when the revocation fails", async () => {
    jest
      .spyOn(backend.appleTokenRevoker, "revokeToken")
      .mockRejectedValue(new Error("Unavailable"));

    const result = await deleteAccount(customer, { appleAuthorisationCode: "apple-code" });

    expect(result.needsManualAppleRevocation).toBe(true);
    expect(await hasAuthUser(customer)).toBe(false);
  });
});
