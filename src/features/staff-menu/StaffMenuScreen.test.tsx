import { ApiError } from "@/domain/api";
import { screen, waitFor } from "@testing-library/react-native";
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
import { advanceTime, fillField, pressControl } from "../../../dev/testing/screenActions";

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

function getRollsSwitch() {
  return screen.getByRole("switch", { name: "Spring Rolls available" });
}

function throwTimeoutError() {
  throw new ApiError("timeout", "This is taking too long.");
}

describe("menu items", () => {
  test("asks a manager to add the first category", async () => {
    await renderStaffMenu({ categories: [] });

    expect(await screen.findByText("Add your first category")).toBeOnTheScreen();
  });

  test("offers staff no editing controls", async () => {
    await renderStaffMenu({ role: "staff" });

    await pressControl(/^Spring Rolls/);

    expect(await screen.findByText("Large")).toBeOnTheScreen();
    expect(screen.queryAllByText(/^(Add|Categories|Deals|Edit dish|Delete dish)$/)).toEqual([]);
  });

  test("lets staff toggle an option", async () => {
    const setAvailability = jest.fn(() => ({}));
    await renderStaffMenu({ role: "staff", handlers: { setAvailability } });

    await pressControl(/^Spring Rolls/);
    await pressControl("Large available", "switch");

    expect(setAvailability).toHaveBeenCalledWith({
      itemId: rolls.id,
      optionId: largeOption.id,
      available: false,
    });
  });

  test("shows a toggle before the server answers", async () => {
    await renderStaffMenu({ handlers: { setAvailability: () => new Promise(() => {}) } });

    await pressControl("Spring Rolls available", "switch");

    await waitFor(() => expect(getRollsSwitch()).not.toBeChecked());
  });

  test("rolls a failed toggle back", async () => {
    await renderStaffMenu({ handlers: { setAvailability: throwTimeoutError } });

    await pressControl("Spring Rolls available", "switch");

    await screen.findByText(/^We couldn't change Spring Rolls/);
    await waitFor(() => expect(getRollsSwitch()).toBeChecked());
  });

  test("keeps a saved toggle when the refetch fails", async () => {
    const getStaffMenu = jest
      .fn(throwTimeoutError)
      .mockReturnValueOnce({ categoryIds: [starters.id], changedCategories: [starters] });
    await renderStaffMenu({ handlers: { getStaffMenu, setAvailability: () => ({}) } });

    await pressControl("Spring Rolls available", "switch");
    await advanceTime(500);

    expect(getRollsSwitch()).not.toBeChecked();
  });

  test("filters by name", async () => {
    await renderStaffMenu();

    await fillField("Search dishes", "rib");

    await waitFor(() => expect(screen.getByRole("switch")).toHaveAccessibleName("Ribs available"));
  });

  test("filters to the unavailable items", async () => {
    await renderStaffMenu();

    await pressControl(/^1 sold out/, "checkbox");

    await waitFor(() => expect(screen.getByRole("switch")).toHaveAccessibleName("Ribs available"));
  });

  test("explains the effect on a platter before deleting", async () => {
    await renderStaffMenu();

    await pressControl(/^Spring Rolls/);
    await pressControl("Delete dish");

    expect(await screen.findByText(/Sharing Platter will have fewer dishes/)).toBeOnTheScreen();
  });
});

test("explains the effect on a platter of hiding a category", async () => {
  await renderStaffMenu({ handlers: { setCategoryActive: () => ({}) } });

  await pressControl("Categories", "radio");
  await pressControl("Show Starters to customers", "switch");

  expect(await screen.findByText(/Sharing Platter can't offer its dishes/)).toBeOnTheScreen();
});

test("shows the last day of a deal that has ended", async () => {
  const listDeals = () => [buildDeal({ validTo: "2027-01-01T00:00:00.000Z" })];
  await renderStaffMenu({ handlers: { listDeals } });

  await pressControl("Deals", "radio");

  expect(await screen.findByText("Ended 31 Dec 2026")).toBeOnTheScreen();
});

test("saves rearranged categories", async () => {
  const sortCategories = jest.fn(() => ({}));
  await renderStaffMenu({ handlers: { sortCategories } });
  await pressControl("Categories", "radio");
  await pressControl("Rearrange");

  await pressControl("Move Platters to the top");
  await pressControl("Save changes");

  expect(sortCategories).toHaveBeenCalledWith({ categoryIds: [platters.id, starters.id] });
});

describe("import", () => {
  async function pickFile(text, handlers = {}) {
    const filePicker = createFakeFilePicker(text);
    await renderStaffMenu({ handlers, services: { filePicker } }, "/staff/manage/menu-import");
    await pressControl("Choose a CSV file");
    return filePicker;
  }

  test("previews a price change", async () => {
    await pickFile("Category,Name,Price\nStarters,Ribs,9");

    expect(await screen.findByText("Starters · Price £9.00, was £8.50")).toBeOnTheScreen();
  });

  test("sends only the rows that the preview shows as new or changed", async () => {
    const importMenu = jest.fn(() => ({}));
    await pickFile("Category,Name,Price\nStarters,Spring Rolls,8.50\nStarters,Ribs,9", {
      importMenu,
    });

    await pressControl("Import 1 dish");

    expect(importMenu).toHaveBeenCalledWith({ rows: [expect.objectContaining({ name: "Ribs" })] });
  });

  test("reports a replacement file that cannot be opened", async () => {
    const filePicker = await pickFile("Category,Name,Price\nStarters,Ribs,9");
    jest.spyOn(filePicker, "pickCsvFile").mockRejectedValue(new Error("File read failed"));

    await pressControl("Change file");

    expect(screen.getByText(/We couldn't open that file/)).toBeOnTheScreen();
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
