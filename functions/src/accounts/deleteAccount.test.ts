import { randomUUID } from "node:crypto";
import { DEMO_CATEGORIES } from "../../../dev/seed/demoShop";
import { buildDeal, buildSettings } from "../../../dev/testing/builders";
import { buildDemoLine, buildOrderRequest } from "../../../dev/testing/demoOrders";
import { placeTestOrder } from "../../../dev/testing/orderSetup";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";
import { createEmulatorUser } from "../../../dev/emulatorClients";
import { deleteAccount as handleDeletion } from "./deleteAccount";

jest.mock("firebase-functions/logger");

const DEFAULT_INPUT = { isAppleSignInAvailable: true, appleAuthorisationCode: null };
const ADDRESS = {
  label: "Boathouse",
  line1: "14 Quince Walk",
  postcode: "LW1 2AB",
  notes: "Blue gate",
};
const CONTACT = { name: "Zofia Quill", phone: "+447700900777", allergies: ["lupin"] };
const LINE_NOTE = "Extra napkins please";
const WELCOME_DEAL = buildDeal({ code: "WELCOME", minSubtotalPence: 0, onePerCustomer: true });

const backend = setUpTestBackend();
let customer;

beforeEach(async () => {
  await backend.seed({
    settings: buildSettings(),
    categories: DEMO_CATEGORIES,
    deals: [WELCOME_DEAL],
  });
  customer = await backend.createUser("customer");
});

function deleteAccount(user = customer, overrides = {}) {
  return user.api.call("deleteAccount", { ...DEFAULT_INPUT, ...overrides });
}

async function hasAuthUser({ userId }) {
  return (await backend.auth.getUsers([{ uid: userId }])).users.length === 1;
}

/** Returns the path and content of every document under `parent`, subcollections included. */
async function dumpDocuments(parent = backend.firestore) {
  const documents = [];
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      documents.push(`${reference.path} ${JSON.stringify((await reference.get()).data())}`);
      documents.push(...(await dumpDocuments(reference)));
    }
  }
  return documents;
}

async function findStoredValues(values) {
  const databaseText = (await dumpDocuments()).join("\n");
  return values.filter((value) => databaseText.includes(value));
}

async function advanceOrderToCompleted({ id: orderId, fulfilment }) {
  const { api } = await backend.createUser("staff");
  const readyAt = backend.clock.getNow().toISOString();
  await api.call("acceptOrder", { orderId, readyAt, allergiesAcknowledged: true });
  await api.call("setStatus", { orderId, status: "preparing" });
  await api.call("setStatus", { orderId, status: "ready" });
  if (fulfilment === "delivery")
    await api.call("setStatus", { orderId, status: "out_for_delivery" });
  await api.call("setStatus", { orderId, status: "completed" });
}

/** Uses every feature that stores customer data, with a completed, a rejected and an unpaid order. */
async function storeCustomerData() {
  const { api, email } = customer;
  await api.call("updateProfile", CONTACT);
  await api.call("saveAddress", { id: randomUUID(), ...ADDRESS });
  await api.call("registerPushToken", { platform: "ios", token: "customer-push-token" });
  await api.call("requestCode", { email });

  const orderDetails = {
    lines: [{ ...buildDemoLine("Har Gau", 4), note: LINE_NOTE }],
    fulfilment: "delivery",
    address: ADDRESS,
    contactName: CONTACT.name,
    phone: CONTACT.phone,
    allergies: CONTACT.allergies,
    paymentMethod: "card",
  };
  await advanceOrderToCompleted(
    await placeTestOrder(backend, customer, { ...orderDetails, dealCode: "WELCOME" }),
  );
  const { id: orderId } = await placeTestOrder(backend, customer, orderDetails);
  const staffMember = await backend.createUser("staff");
  await staffMember.api.call("rejectOrder", {
    orderId,
    reason: `${CONTACT.name} phoned to cancel`,
  });
  await api.call("placeOrder", await buildOrderRequest(api, orderDetails));
}

test("leaves none of the customer's data in any collection", async () => {
  const personalValues = [
    customer.userId,
    customer.email,
    ...Object.values(CONTACT).flat(),
    ...Object.values(ADDRESS),
    LINE_NOTE,
    "customer-push-token",
  ];
  await storeCustomerData();
  expect(await findStoredValues(personalValues)).toEqual(personalValues);

  await deleteAccount();

  expect(await findStoredValues(personalValues)).toEqual([]);
});

test("deletes the Auth user", async () => {
  await deleteAccount();

  expect(await hasAuthUser(customer)).toBe(false);
});

test("deletes the sign-in code", async () => {
  await backend.api.call("requestCode", { email: customer.email });

  await deleteAccount();

  expect((await backend.firestore.collection("signInCodes").get()).size).toBe(0);
});

test("keeps another customer's data", async () => {
  const otherCustomer = await backend.createUser("customer");
  await otherCustomer.api.call("saveAddress", { id: randomUUID(), ...ADDRESS });
  await otherCustomer.api.call("registerPushToken", { platform: "ios", token: "other-push-token" });
  await placeTestOrder(backend, otherCustomer, { contactName: CONTACT.name });

  await deleteAccount();

  const expectedValues = [otherCustomer.email, ADDRESS.line1, "other-push-token", CONTACT.name];
  expect(await findStoredValues(expectedValues)).toEqual(expectedValues);
});

test("keeps the total of a past order", async () => {
  const order = await placeTestOrder(backend, customer, { paymentMethod: "card" });
  await advanceOrderToCompleted(order);

  await deleteAccount();

  const staffMember = await backend.createUser("staff");
  expect(await staffMember.api.call("getStaffOrder", { orderId: order.id })).toMatchObject({
    userId: null,
    totalPence: order.totalPence,
  });
});

test("does not renew a one-per-customer deal for a new account at the same address", async () => {
  await advanceOrderToCompleted(
    await placeTestOrder(backend, customer, { paymentMethod: "card", dealCode: "WELCOME" }),
  );
  await deleteAccount();

  const newAccount = await createEmulatorUser(backend, customer.email, "customer");

  const { redeemedDealIds } = await newAccount.api.call("getDeals", { dealCode: null });
  expect(redeemedDealIds).toEqual([WELCOME_DEAL.id]);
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

    expect(await findStoredValues([customer.userId])).toEqual([]);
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
