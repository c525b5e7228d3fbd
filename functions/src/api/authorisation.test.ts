import { apiContract } from "@/domain/api";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";

const backend = setUpTestBackend();

// Written out, not derived from the contract, so that a wrong role in the contract fails here.
const PUBLIC_CALLS = [
  "geocode",
  "getDeals",
  "getMenu",
  "getPopularItems",
  "getSettings",
  "listFullSlots",
  "reportError",
  "requestCode",
  "reverseGeocode",
  "unregisterPushToken",
  "validateBasket",
  "verifyCode",
];
const CUSTOMER_CALLS = [
  "cancelOrder",
  "confirmPayment",
  "deleteAccount",
  "deleteAddress",
  "getOrder",
  "getProfile",
  "listActiveOrders",
  "listAddresses",
  "listPastOrders",
  "placeOrder",
  "registerPushToken",
  "saveAddress",
  "updateProfile",
];
const STAFF_CALLS = [
  "acceptOrder",
  "cancelAcceptedOrder",
  "getStaffMenu",
  "getStaffOrder",
  "listFailedRepayments",
  "listLiveOrders",
  "listOrderHistory",
  "markCashPaid",
  "markNoShow",
  "rejectOrder",
  "setAvailability",
  "setPause",
  "setStatus",
  "updateReadyTime",
];

/** Authorisation precedes validation, so an authorised call with null input is `invalid_input`. */
async function listAuthorisedCalls(api) {
  const callNames = [];
  for (const callName of Object.keys(apiContract)) {
    const { errorCode } = await api.call(callName, null).catch((error) => error);
    if (!["unauthenticated", "permission_denied"].includes(errorCode)) callNames.push(callName);
  }
  return callNames.sort();
}

test("a signed-out caller reaches only the public calls", async () => {
  expect(await listAuthorisedCalls(backend.api)).toEqual(PUBLIC_CALLS);
});

test.each([
  ["customer", [...PUBLIC_CALLS, ...CUSTOMER_CALLS]],
  ["staff", [...PUBLIC_CALLS, ...CUSTOMER_CALLS, ...STAFF_CALLS]],
  ["manager", Object.keys(apiContract)],
])("the %s role reaches exactly its calls", async (role, expectedCallNames) => {
  const { api } = await backend.createUser(role);

  expect(await listAuthorisedCalls(api)).toEqual([...expectedCallNames].sort());
});

test("a demoted manager's old token no longer reaches a manager call", async () => {
  const manager = await backend.createUser("manager");

  await backend.auth.setCustomUserClaims(manager.userId, { role: "staff" });

  await expect(manager.api.call("listTeam", {})).rejects.toMatchObject({
    errorCode: "permission_denied",
  });
});

test.each(["getEverything", "constructor"])("refuses the unknown call %s", async (callName) => {
  await expect(backend.api.call(callName, {})).rejects.toMatchObject({ errorCode: "not_found" });
});
