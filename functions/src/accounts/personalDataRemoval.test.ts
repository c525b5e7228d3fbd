import { randomUUID } from "node:crypto";
import { createEmulatorUser } from "../../../dev/emulatorClients";
import { buildDeal } from "../../../dev/testing/builders";
import { buildDemoLine } from "../../../dev/testing/demoOrders";
import { findStoredValues } from "../../../dev/testing/findStoredValues";
import { setUpOrderScenario } from "../../../dev/testing/orderScenario";
import { placeTestOrder } from "../../../dev/testing/orderSetup";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";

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
const scenario = setUpOrderScenario(backend);
const { customer, staff } = scenario;

beforeEach(() => backend.seed({ deals: [WELCOME_DEAL] }));

function deleteAccount() {
  return customer.api.call("deleteAccount", {
    isAppleSignInAvailable: false,
    appleAuthorisationCode: null,
  });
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
  await scenario.createOrderInStatus("completed", { ...orderDetails, dealCode: "WELCOME" });
  const { id: orderId } = await scenario.placeOrder(orderDetails);
  await staff.api.call("rejectOrder", { orderId, reason: `${CONTACT.name} phoned to cancel` });
  await scenario.placeUnpaidOrder(orderDetails);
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
  expect(await findStoredValues(backend.firestore, personalValues)).toEqual(personalValues);

  await deleteAccount();

  expect(await findStoredValues(backend.firestore, personalValues)).toEqual([]);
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
  expect(await findStoredValues(backend.firestore, expectedValues)).toEqual(expectedValues);
});

test("keeps the total of a past order", async () => {
  const order = await scenario.createOrderInStatus("completed", { paymentMethod: "card" });

  await deleteAccount();

  expect(await staff.api.call("getStaffOrder", { orderId: order.id })).toMatchObject({
    userId: null,
    totalPence: order.totalPence,
  });
});

test("does not renew a one-per-customer deal for a new account at the same address", async () => {
  await scenario.createOrderInStatus("completed", { paymentMethod: "card", dealCode: "WELCOME" });
  await deleteAccount();

  const newAccount = await createEmulatorUser(backend, customer.email, "customer");

  const { redeemedDealIds } = await newAccount.api.call("getDeals", { dealCode: null });
  expect(redeemedDealIds).toEqual([WELCOME_DEAL.id]);
});
