import { FirebaseMessagingError, MessagingClientErrorCode } from "firebase-admin/messaging";
import { randomUUID } from "node:crypto";
import { createApnsTransport } from "./apnsTransport";
import { createFcmTransport } from "./fcmTransport";

const target = { audience: "staff", orderId: randomUUID() };
const message = { title: "New order 142", body: "Collection ASAP", target };

describe("FCM", () => {
  const deliverMessage = (send) => createFcmTransport({ send }).deliverMessage("token", message);
  const createFailingSend = (errorInfo) => () =>
    Promise.reject(new FirebaseMessagingError(errorInfo));

  test("sends the payload that expo-notifications reads", async () => {
    const send = jest.fn();

    await deliverMessage(send);

    expect(send).toHaveBeenCalledWith({
      token: "token",
      notification: { title: "New order 142", body: "Collection ASAP" },
      data: {
        title: "New order 142",
        message: "Collection ASAP",
        channelId: "staff-orders",
        body: JSON.stringify(target),
      },
      android: { priority: "high", notification: { channelId: "staff-orders" } },
    });
  });

  test("reports an unregistered token", async () => {
    const send = createFailingSend(MessagingClientErrorCode.REGISTRATION_TOKEN_NOT_REGISTERED);

    expect(await deliverMessage(send)).toBe("unregistered");
  });

  test("rejects during an outage", async () => {
    const send = createFailingSend(MessagingClientErrorCode.SERVER_UNAVAILABLE);

    await expect(deliverMessage(send)).rejects.toMatchObject({
      code: "messaging/server-unavailable",
    });
  });
});

describe("APNs", () => {
  const deliverMessage = (send) =>
    createApnsTransport({ send }, "uk.co.lanternlane.app").deliverMessage("token", message);
  const createFailingSend = (failure) => async () => ({ sent: [], failed: [failure] });

  async function captureNotification() {
    const send = jest.fn(async () => ({ sent: [{ device: "token" }], failed: [] }));
    await deliverMessage(send);
    return send.mock.lastCall[0];
  }

  test("sends the payload that expo-notifications reads", async () => {
    const notification = await captureNotification();

    expect(JSON.parse(notification.compile())).toEqual({
      aps: {
        alert: { title: "New order 142", body: "Collection ASAP" },
        sound: "default",
        "thread-id": target.orderId,
      },
      body: target,
    });
  });

  test("addresses an immediate alert to the app", async () => {
    const notification = await captureNotification();

    expect(notification.headers()).toEqual({
      "apns-priority": 10,
      "apns-push-type": "alert",
      "apns-topic": "uk.co.lanternlane.app",
    });
  });

  test("reports an unregistered token", async () => {
    const send = createFailingSend({ status: 410, response: { reason: "Unregistered" } });

    expect(await deliverMessage(send)).toBe("unregistered");
  });

  test("rejects for a token of the other environment", async () => {
    const send = createFailingSend({ status: 400, response: { reason: "BadDeviceToken" } });

    await expect(deliverMessage(send)).rejects.toThrow("status=400, reason=BadDeviceToken");
  });

  test("rejects with a connection error", async () => {
    await expect(
      deliverMessage(createFailingSend({ error: new Error("ECONNRESET") })),
    ).rejects.toThrow("ECONNRESET");
  });
});
