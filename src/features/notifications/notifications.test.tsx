import { ApiError } from "@/domain/api";
import { act, fireEvent, waitFor } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";
import { buildOrder, buildProfile } from "../../../dev/testing/builders";
import { createFakeNetworkMonitor } from "../../../dev/testing/fakes/networkMonitor";
import {
  createFakePushNotifications,
  FAKE_PUSH_DEVICE,
} from "../../../dev/testing/fakes/pushNotifications";
import { renderApp } from "../../../dev/testing/renderApp";

const order = buildOrder();

async function renderWithPush(url, pushOptions, role = "customer") {
  const handlers = {
    registerPushToken: jest.fn(() => ({})),
    unregisterPushToken: jest.fn(() => ({})),
    updateProfile: jest.fn(buildProfile),
    getOrder: () => order,
    getStaffOrder: () => order,
  };
  const services = {
    pushNotifications: createFakePushNotifications(pushOptions),
    networkMonitor: createFakeNetworkMonitor(),
  };
  return { ...handlers, ...(await renderApp(url, { role, handlers, services })) };
}

const findToggle = (checked) =>
  screen.findByRole("switch", { name: "Order notifications", checked, disabled: false });

describe("permission", () => {
  test("is not requested at start-up", async () => {
    const { pushNotifications } = await renderWithPush("/");

    expect(pushNotifications.requestPermission).not.toHaveBeenCalled();
  });

  test("is requested on entering staff mode", async () => {
    const { pushNotifications } = await renderWithPush("/staff", {}, "staff");

    await waitFor(() => expect(pushNotifications.requestPermission).toHaveBeenCalledTimes(1));
  });
});

describe("token", () => {
  test("is registered at start-up and when the platform replaces it", async () => {
    const { pushNotifications, registerPushToken } = await renderWithPush("/", {
      permission: "granted",
    });

    await act(async () => pushNotifications.replaceToken("new-token"));

    expect(registerPushToken.mock.calls).toEqual([
      [FAKE_PUSH_DEVICE],
      [{ platform: "ios", token: "new-token" }],
    ]);
  });

  test("is unregistered on reconnection after an offline sign-out", async () => {
    const { authentication, networkMonitor, unregisterPushToken } = await renderWithPush("/", {
      permission: "granted",
    });
    await act(async () => networkMonitor.setConnected(false));
    await act(() => authentication.signOut());

    await act(async () => networkMonitor.setConnected(true));

    expect(unregisterPushToken.mock.calls).toEqual([[{ token: FAKE_PUSH_DEVICE.token }]]);
  });
});

describe("a tap", () => {
  test("opens the order while the app is running", async () => {
    const { pushNotifications } = await renderWithPush("/");

    await act(async () =>
      pushNotifications.tapNotification({ audience: "customer", orderId: order.id }),
    );

    expect(screen).toHavePathname(`/order/${order.id}`);
  });

  test.each([
    ["customer", "/order", "/"],
    ["staff", "/staff/order", "/staff"],
  ])(
    "opens the %s order from a cold start, with a way back",
    async (audience, orderPath, parentPath) => {
      await renderWithPush("/", { launchTarget: { audience, orderId: order.id } }, audience);
      await waitFor(() => expect(screen).toHavePathname(`${orderPath}/${order.id}`));

      fireEvent.press(await screen.findByRole("button", { name: "Back" }));

      await waitFor(() => expect(screen).toHavePathname(parentPath));
    },
  );
});

describe("the toggle in Account", () => {
  test("saves the preference", async () => {
    const { updateProfile } = await renderWithPush("/account", { permission: "granted" });

    fireEvent.press(await findToggle(true));

    await findToggle(false);
    expect(updateProfile).toHaveBeenCalledWith({ notificationsEnabled: false });
  });

  test("reports a failed save and stays on", async () => {
    const { updateProfile } = await renderWithPush("/account", { permission: "granted" });
    updateProfile.mockRejectedValue(new ApiError("internal", "Please try again."));

    fireEvent.press(await findToggle(true));

    expect(await screen.findByText("Please try again.")).toBeOnTheScreen();
    expect(await findToggle(true)).toBeOnTheScreen();
  });

  test("obtains the permission when switched on", async () => {
    const { registerPushToken } = await renderWithPush("/account");

    fireEvent.press(await findToggle(false));

    await findToggle(true);
    expect(registerPushToken).toHaveBeenCalledWith(FAKE_PUSH_DEVICE);
  });

  test("leads to the system settings when the permission is denied", async () => {
    const { pushNotifications } = await renderWithPush("/account", { permission: "denied" });

    fireEvent.press(await screen.findByRole("button", { name: /Open Settings/ }));

    expect(pushNotifications.openSystemSettings).toHaveBeenCalled();
  });
});
