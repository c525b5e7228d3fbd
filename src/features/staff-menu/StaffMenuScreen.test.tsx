import { ApiError } from "@/domain/api";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  buildCategory,
  buildDeal,
  buildMenuItem,
  buildOption,
  buildOptionGroup,
  buildPlatter,
} from "../../../dev/testing/builders";
import { createFakeFilePicker } from "../../../dev/testing/fakes/filePicker";
import { renderApp } from "../../../dev/testing/renderApp";

const largeOption = buildOption({ name: "Large" });
const rolls = buildMenuItem({
  name: "Spring Rolls",
  optionGroups: [buildOptionGroup({ options: [largeOption] })],
});
const ribs = buildMenuItem({ name: "Ribs", available: false });
const starters = buildCategory({ name: "Starters", items: [rolls, ribs] });
const platters = buildCategory({ name: "Platters", items: [buildPlatter(2, [rolls, ribs])] });
const categories = [starters, platters];

function renderStaffMenu(options = {}, url = "/staff/menu") {
  return renderApp(url, { role: "manager", categories, ...options });
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

function getRollsSwitch() {
  return screen.getByRole("switch", { name: "Spring Rolls available" });
}

function throwTimeoutError() {
  throw new ApiError("timeout", "This is taking too long.");
}

describe("dishes", () => {
  test("asks a manager to add the first category", async () => {
    await renderStaffMenu({ categories: [] });

    expect(await screen.findByText("Add your first category")).toBeOnTheScreen();
  });

  test("offers staff no editing controls", async () => {
    await renderStaffMenu({ role: "staff" });

    await pressControl("button", /^Spring Rolls/);

    expect(await screen.findByText("Large")).toBeOnTheScreen();
    expect(screen.queryAllByText(/^(Add|Categories|Deals|Edit dish|Delete dish)$/)).toEqual([]);
  });

  test("lets staff toggle an option", async () => {
    const setAvailability = jest.fn(() => ({}));
    await renderStaffMenu({ role: "staff", handlers: { setAvailability } });

    await pressControl("button", /^Spring Rolls/);
    await pressControl("switch", "Large available");

    await waitFor(() =>
      expect(setAvailability).toHaveBeenCalledWith({
        itemId: rolls.id,
        optionId: largeOption.id,
        available: false,
      }),
    );
  });

  test("shows a toggle before the server answers", async () => {
    await renderStaffMenu({ handlers: { setAvailability: () => new Promise(() => {}) } });

    await pressControl("switch", "Spring Rolls available");

    await waitFor(() => expect(getRollsSwitch()).not.toBeChecked());
  });

  test("rolls a failed toggle back", async () => {
    await renderStaffMenu({ handlers: { setAvailability: throwTimeoutError } });

    await pressControl("switch", "Spring Rolls available");

    await screen.findByText(/^We couldn't change Spring Rolls/);
    await waitFor(() => expect(getRollsSwitch()).toBeChecked());
  });

  test("keeps a saved toggle when the refetch fails", async () => {
    const getStaffMenu = jest
      .fn(throwTimeoutError)
      .mockReturnValueOnce({ categoryIds: [starters.id], changedCategories: [starters] });
    await renderStaffMenu({ handlers: { getStaffMenu, setAvailability: () => ({}) } });

    await pressControl("switch", "Spring Rolls available");
    await act(() => jest.advanceTimersByTimeAsync(500));

    expect(getRollsSwitch()).not.toBeChecked();
  });

  test("filters by name", async () => {
    await renderStaffMenu();

    fireEvent.changeText(await screen.findByLabelText("Search dishes"), "rib");

    await waitFor(() => expect(screen.getByRole("switch")).toHaveAccessibleName("Ribs available"));
  });

  test("filters to the unavailable items", async () => {
    await renderStaffMenu();

    await pressControl("checkbox", /^1 sold out/);

    await waitFor(() => expect(screen.getByRole("switch")).toHaveAccessibleName("Ribs available"));
  });

  test("explains the effect on a platter before deleting", async () => {
    await renderStaffMenu();

    await pressControl("button", /^Spring Rolls/);
    await pressControl("button", "Delete dish");

    expect(await screen.findByText(/Sharing Platter will have fewer dishes/)).toBeOnTheScreen();
  });
});

test("explains the effect on a platter of hiding a category", async () => {
  await renderStaffMenu({ handlers: { setCategoryActive: () => ({}) } });

  await pressControl("radio", "Categories");
  await pressControl("switch", "Show Starters to customers");

  expect(await screen.findByText(/Sharing Platter can't offer its dishes/)).toBeOnTheScreen();
});

test("shows the last day of a deal that has ended", async () => {
  const listDeals = () => [buildDeal({ validTo: "2027-01-01T00:00:00.000Z" })];
  await renderStaffMenu({ handlers: { listDeals } });

  await pressControl("radio", "Deals");

  expect(await screen.findByText("Ended 31 Dec 2026")).toBeOnTheScreen();
});

test("saves rearranged categories", async () => {
  const sortCategories = jest.fn(() => ({}));
  await renderStaffMenu({ handlers: { sortCategories } });
  await pressControl("radio", "Categories");
  await pressControl("button", "Rearrange");

  await pressControl("button", "Move Platters to the top");
  await pressControl("button", "Save changes");

  await waitFor(() =>
    expect(sortCategories).toHaveBeenCalledWith({ categoryIds: [platters.id, starters.id] }),
  );
});

describe("import", () => {
  async function pickFile(text) {
    await renderStaffMenu(
      { services: { filePicker: createFakeFilePicker(text) } },
      "/staff/manage/menu-import",
    );
    await pressControl("button", "Choose a CSV file");
  }

  test("previews a price change", async () => {
    await pickFile("Category,Name,Price\nStarters,Ribs,9");

    expect(await screen.findByText("Starters · Price £9.00, was £8.50")).toBeOnTheScreen();
  });

  test("refuses a file above 1 MB", async () => {
    await pickFile("x".repeat(1_000_001));

    expect(await screen.findByText(/at most 1 MB/)).toBeOnTheScreen();
  });

  test("disables an import that would exceed the category limit", async () => {
    const rows = Array.from({ length: 99 }, (_, index) => `Section ${index},Rice,3`);

    await pickFile(["Category,Name,Price", ...rows].join("\n"));

    expect(await screen.findByText("A menu can have at most 100 categories.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Import 99 dishes" })).toBeDisabled();
  });
});
