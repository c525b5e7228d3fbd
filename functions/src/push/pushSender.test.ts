import { randomUUID } from "node:crypto";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";
import { getProfileReference } from "../accounts/profileStore";
import { createPushSender } from "./pushSender";
import { listPushDevices, MAX_DEVICES_PER_ACCOUNT } from "./pushTokenStore";

jest.mock("firebase-functions/logger");

const backend = setUpTestBackend();
const iosDevice = { platform: "ios", token: "a1b2c3" };
const androidDevice = { platform: "android", token: "instance:APA91-b_c" };
const message = {
  title: "Title",
  body: "Body",
  target: { audience: "customer", orderId: randomUUID() },
};
let customer;

beforeEach(async () => {
  customer = await backend.createUser("customer");
  await customer.api.call("registerPushToken", iosDevice);
});

const listDevices = ({ userId }) => listPushDevices(backend.firestore, userId);

describe("registration", () => {
  test("stores a token once", async () => {
    await customer.api.call("registerPushToken", iosDevice);

    expect(await listDevices(customer)).toEqual([iosDevice]);
  });

  test("moves a token to the account that registered it last", async () => {
    const otherCustomer = await backend.createUser("customer");

    await otherCustomer.api.call("registerPushToken", iosDevice);

    expect(await listDevices(customer)).toEqual([]);
    expect(await listDevices(otherCustomer)).toEqual([iosDevice]);
  });

  test("replaces the least recently registered device at the limit", async () => {
    const newerDevices = Array.from({ length: MAX_DEVICES_PER_ACCOUNT }, (_, index) => ({
      platform: "ios",
      token: `token-${index}`,
    }));

    for (const device of newerDevices) await customer.api.call("registerPushToken", device);

    expect(new Set(await listDevices(customer))).toEqual(new Set(newerDevices));
  });

  test("lets a signed-out device unregister its token", async () => {
    await backend.api.call("unregisterPushToken", { token: iosDevice.token });

    expect(await listDevices(customer)).toEqual([]);
  });

  test("refuses a token that would change the APNs request path", async () => {
    await expect(
      customer.api.call("registerPushToken", { platform: "ios", token: "a/b?c" }),
    ).rejects.toMatchObject({ errorCode: "invalid_input" });
  });

  test("refuses an account that is being deleted", async () => {
    await getProfileReference(backend.firestore, customer.userId).update({
      deletionRequestedAt: backend.clock.getNow().toISOString(),
    });

    await expect(customer.api.call("registerPushToken", androidDevice)).rejects.toMatchObject({
      errorCode: "account_deleted",
    });
  });
});

describe("send", () => {
  async function sendToBothDevices(deliverToIos) {
    const android = { deliverMessage: jest.fn(async () => "sent") };
    const pushSender = createPushSender(backend.firestore, {
      android,
      ios: { deliverMessage: deliverToIos },
    });
    await pushSender.register(customer.userId, androidDevice);
    await pushSender.send(customer.userId, message);
    return android;
  }

  const failDelivery = () => Promise.reject(new Error("APNs is unavailable"));

  test("deletes an unregistered token", async () => {
    await sendToBothDevices(async () => "unregistered");

    expect(await listDevices(customer)).toEqual([androidDevice]);
  });

  test("keeps a token after a temporary failure", async () => {
    await sendToBothDevices(failDelivery);

    expect(await listDevices(customer)).toContainEqual(iosDevice);
  });

  test("reaches the other devices when one fails", async () => {
    const android = await sendToBothDevices(failDelivery);

    expect(android.deliverMessage.mock.calls).toEqual([[androidDevice.token, message]]);
  });
});
