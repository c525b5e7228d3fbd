import { ApiError } from "@/domain/api";
import { useBasketStore } from "@/stores";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DEMO_CATEGORIES } from "../../../dev/seed/demoShop";
import {
  buildCategory,
  buildMenuItem,
  buildOption,
  buildOptionGroup,
} from "../../../dev/testing/builders";
import { buildDemoLine, findDemoMenuItem } from "../../../dev/testing/demoOrders";
import { renderApp } from "../../../dev/testing/renderApp";
import { pressControl } from "../../../dev/testing/screenActions";

const [STARTERS] = DEMO_CATEGORIES;

function failAsUnreachable() {
  throw new ApiError(
    "unreachable",
    "We can't reach the shop. Check your connection and try again.",
  );
}
const UNREACHABLE_HANDLERS = { getMenu: failAsUnreachable, getSettings: failAsUnreachable };

function renderMenu(options) {
  return renderApp("/menu", { categories: [STARTERS], ...options });
}

function renderItem(name, options) {
  return renderApp(`/item/${findDemoMenuItem(name).id}`, {
    categories: DEMO_CATEGORIES,
    ...options,
  });
}

describe("Menu", () => {
  test("quick add puts a dish in the basket", async () => {
    await renderMenu();

    await pressControl("Add Spring Rolls");

    expect(screen.getByRole("button", { name: "View basket, 1 item, £4.80" })).toBeOnTheScreen();
  });

  test("quick add asks before adding a declared allergen", async () => {
    await renderMenu({ basket: { allergies: ["peanuts"] } });

    await pressControl("Add Chicken Satay");

    expect(await screen.findByRole("button", { name: "Add anyway" })).toBeOnTheScreen();
    expect(useBasketStore.getState().lines).toEqual([]);
  });

  test("a full basket names its limit", async () => {
    const lines = Array.from({ length: 100 }, () => buildDemoLine("Chicken Satay", 20));
    await renderMenu({ basket: { lines } });

    await pressControl("Add Spring Rolls");

    expect(screen.getByText("A basket holds at most 100 lines.")).toBeOnTheScreen();
  });

  test("search leaves only matching dishes", async () => {
    await renderMenu();
    await screen.findByText("Spring Rolls");

    fireEvent.changeText(screen.getByLabelText("Search dishes"), "satay");

    await waitFor(() => expect(screen.queryByText("Spring Rolls")).not.toBeOnTheScreen());
    expect(screen.getByText("Chicken Satay")).toBeOnTheScreen();
  });

  test("an empty menu says that it is coming soon", async () => {
    await renderMenu({ categories: [] });

    expect(await screen.findByText("Menu coming soon")).toBeOnTheScreen();
  });

  test("a cold start without the backend shows the cached menu", async () => {
    await renderMenu();
    await screen.findByText("Spring Rolls");
    screen.unmount();

    await renderMenu({ handlers: UNREACHABLE_HANDLERS });

    expect(await screen.findByText("Spring Rolls")).toBeOnTheScreen();
  });

  test.each(["{not json", '{"formatVersion":1,"value":{"items":7}}'])(
    "discards a cache that holds %s",
    async (damagedValue) => {
      await renderMenu();
      await screen.findByText("Spring Rolls");
      screen.unmount();
      for (const key of await AsyncStorage.getAllKeys())
        await AsyncStorage.setItem(key, damagedValue);

      await renderMenu({ handlers: UNREACHABLE_HANDLERS });

      expect(await screen.findByText("We couldn't load the menu")).toBeOnTheScreen();
    },
  );
});

describe("Item Detail", () => {
  test("Add is disabled until the required group is met", async () => {
    await renderItem("Chicken Chow Mein");

    expect(await screen.findByRole("button", { name: "Add" })).toBeDisabled();
  });

  test("choosing another size replaces the first", async () => {
    await renderItem("Chicken Chow Mein");

    await pressControl("Regular", "radio");
    await pressControl("Large", "radio");

    expect(screen.getByRole("radio", { name: "Regular" })).not.toBeChecked();
  });

  test("a full group disables its other options", async () => {
    await renderItem("Spring Rolls");

    await pressControl("Satay sauce", "checkbox");
    await pressControl("Curry sauce", "checkbox");

    expect(screen.getByRole("checkbox", { name: "Sweet chilli sauce" })).toBeDisabled();
  });

  test("a 101st choice names the limit", async () => {
    const buildGroup = (optionCount, name) =>
      buildOptionGroup({
        minSelect: 0,
        maxSelect: 50,
        options: Array.from({ length: optionCount }, () => buildOption({ name })),
      });
    const fullGroups = [buildGroup(50, "Topping"), buildGroup(50, "Side")];
    const menuItem = buildMenuItem({ optionGroups: [...fullGroups, buildGroup(1, "Chilli oil")] });
    const optionIds = fullGroups.flatMap(({ options }) => options.map(({ id }) => id));
    const line = { ...buildDemoLine("Spring Rolls"), itemId: menuItem.id, optionIds };
    await renderApp(`/item/${menuItem.id}?lineId=${line.id}`, {
      categories: [buildCategory({ items: [menuItem] })],
      basket: { lines: [line] },
    });

    fireEvent.press(await screen.findByText("Chilli oil"));

    expect(screen.getByText("A dish can have at most 100 choices.")).toBeOnTheScreen();
  });

  test("a peanut allergy is caught in an added sauce", async () => {
    await renderItem("Spring Rolls", { basket: { allergies: ["peanuts"] } });

    await pressControl("Satay sauce", "checkbox");

    expect(screen.getByText("Allergy warning. Contains peanuts.")).toBeOnTheScreen();
  });

  test("a peanut allergy is caught in a platter's satay", async () => {
    await renderItem("Sharing Platter", { basket: { allergies: ["peanuts"] } });

    await pressControl("Choose Chicken Satay");

    expect(screen.getByText("Allergy warning. Contains peanuts.")).toBeOnTheScreen();
  });

  test("Update replaces the edited line", async () => {
    const line = buildDemoLine("Chicken Chow Mein", 1, ["Regular"]);
    await renderApp(`/item/${line.itemId}?lineId=${line.id}`, {
      categories: DEMO_CATEGORIES,
      basket: { lines: [line] },
    });

    await pressControl("Increase quantity");
    await pressControl("Update");

    await waitFor(() =>
      expect(useBasketStore.getState().lines).toEqual([{ ...line, quantity: 2 }]),
    );
  });
});
