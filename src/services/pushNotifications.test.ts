import * as Notifications from "expo-notifications";
import { randomUUID } from "node:crypto";
import { createPushNotifications } from "./pushNotifications";

jest.mock("react-native", () => ({ Platform: { OS: "android" } }));
jest.mock("expo-linking", () => ({}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const pushNotifications = createPushNotifications();

function listLaunchTargets(data) {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  const targets = [];
  pushNotifications.subscribeToTaps((target) => targets.push(target));
  return targets;
}

test("creates the Android channels that FCM messages name", () => {
  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);

  expect(channelIds).toEqual(["order-updates", "staff-orders"]);
});

test.each([
  ["granted", { status: "granted", granted: true, canAskAgain: true }],
  ["undetermined", { status: "denied", granted: false, canAskAgain: true }],
  ["denied", { status: "denied", granted: false, canAskAgain: false }],
])("reports the permission %s", async (expectedPermission, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await pushNotifications.getPermission()).toBe(expectedPermission);
});

test("reports the native token with its platform", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: "android", data: "id:token" });

  const device = await new Promise((resolve) => pushNotifications.subscribeToToken(resolve));

  expect(device).toEqual({ platform: "android", token: "id:token" });
});

test("reports the tap that started the app", () => {
  const target = { audience: "customer", orderId: randomUUID() };

  expect(listLaunchTargets(target)).toEqual([target]);
});

test("ignores a notification that names no order", () => {
  expect(listLaunchTargets({})).toEqual([]);
});
