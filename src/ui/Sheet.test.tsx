import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { DEMO_CATEGORIES } from "../../dev/seed/demoShop";
import { renderApp } from "../../dev/testing/renderApp";
import { showToast } from "./Toast";

const SHEET_TITLE = "Diet and allergies";

async function openFilterSheet() {
  await renderApp("/menu", { categories: DEMO_CATEGORIES.slice(0, 1) });
  fireEvent.press(await screen.findByRole("button", { name: "Filters" }));
  await screen.findByText(SHEET_TITLE);
}

test("a sheet hides the screen behind it from screen readers", async () => {
  await openFilterSheet();

  expect(screen.queryByLabelText("Search dishes")).not.toBeOnTheScreen();
});

test("closing a sheet restores the screen for screen readers", async () => {
  await openFilterSheet();

  fireEvent.press(screen.getByRole("button", { name: "Close" }));

  expect(screen.getByLabelText("Search dishes")).toBeOnTheScreen();
});

test("a toast stays accessible over a sheet", async () => {
  await openFilterSheet();

  act(() => showToast("Saved"));

  expect(screen.getByText("Saved")).toBeOnTheScreen();
});

test("a sheet does not cover a screen that a link opens", async () => {
  await openFilterSheet();

  act(() => router.push("/privacy"));

  expect(screen.queryByText(SHEET_TITLE)).not.toBeOnTheScreen();
});

test("a sheet returns with its screen", async () => {
  await openFilterSheet();
  act(() => router.push("/privacy"));

  act(() => router.back());

  expect(screen.getByText(SHEET_TITLE)).toBeOnTheScreen();
});

test("a sheet that replaces another mounts a new panel", async () => {
  await openFilterSheet();
  const firstCloseButton = screen.getByRole("button", { name: "Close" });

  fireEvent.press(screen.getByRole("button", { name: /My allergies/ }));

  expect(firstCloseButton).not.toBeOnTheScreen();
});
