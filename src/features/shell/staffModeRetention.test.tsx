import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { renderApp } from "../../../dev/testing/renderApp";
import { pressControl } from "../../../dev/testing/screenActions";

test("a restart in staff mode returns to the board", async () => {
  await renderApp("/staff", { role: "staff" });
  await screen.findByText("No new orders");
  screen.unmount();

  await renderApp("/", { role: "staff" });

  expect(await screen.findByText("No new orders")).toBeOnTheScreen();
});

test("a restart after leaving staff mode stays on Home", async () => {
  await renderApp("/staff/settings", { role: "staff" });
  await pressControl(/Back to the customer app/);
  await screen.findByText("Hot from our wok");
  screen.unmount();

  await renderApp("/", { role: "staff" });
  await screen.findByText("Menu coming soon");

  expect(screen).toHavePathname("/");
});

if (Platform.OS === "android") {
  test("Back on the board says how to leave staff mode", async () => {
    await renderApp("/account", { role: "staff" });
    await pressControl(/Staff mode/);
    await screen.findByText("No new orders");

    act(() => DeviceEventEmitter.emit("hardwareBackPress"));

    expect(screen).toHavePathname("/staff");
    expect(screen.getByText("To leave staff mode, open Settings.")).toBeOnTheScreen();
  });
}
