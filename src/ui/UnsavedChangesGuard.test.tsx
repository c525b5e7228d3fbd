import { act, fireEvent } from "@testing-library/react-native";
import { router } from "expo-router";
import { screen } from "expo-router/testing-library";
import { renderApp } from "../../dev/testing/renderApp";

test("discarding changes completes a dismissal in a parent stack", async () => {
  await renderApp("/staff", { role: "manager" });
  act(() => router.push("/staff/manage/kitchen"));
  fireEvent.changeText(await screen.findByLabelText("Preparation time"), "45");
  act(() => router.dismissTo("/staff"));

  fireEvent.press(await screen.findByRole("button", { name: "Discard changes" }));

  expect(screen).toHavePathname("/staff");
});
