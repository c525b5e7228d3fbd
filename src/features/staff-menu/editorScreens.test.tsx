import { ApiError } from "@/domain/api";
import { screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { buildCategory, buildDeal, buildMenuItem } from "../../../dev/testing/builders";
import { createFakePhotoPicker } from "../../../dev/testing/fakes/photoPicker";
import { renderApp } from "../../../dev/testing/renderApp";
import { fillField, pressControl } from "../../../dev/testing/screenActions";

const udon = buildMenuItem({ name: "Udon", allergens: ["soya"] });
const noodles = buildCategory({ items: [udon] });
const deal = { ...buildDeal(), revision: 1 };

function renderEditor(path, options = {}) {
  return renderApp(`/staff/manage/${path}`, { role: "manager", categories: [noodles], ...options });
}

function expectCallWith(handler, expectedFields) {
  expect(handler).toHaveBeenLastCalledWith(expect.objectContaining(expectedFields));
}

describe("menu item editor", () => {
  let saveMenuItem;
  beforeEach(() => {
    saveMenuItem = jest.fn(() => ({}));
  });

  function renderUdonEditor(handlers = {}, services = {}) {
    return renderEditor(`menu-item/${udon.id}`, {
      handlers: { saveMenuItem, ...handlers },
      services,
    });
  }

  test("saves a price in pounds as pence", async () => {
    await renderEditor("menu-item/new", { handlers: { saveMenuItem } });
    await fillField("Name", "Ramen");
    await fillField("Price", "8.5");

    await pressControl("Save dish");

    expectCallWith(saveMenuItem, { name: "Ramen", pricePence: 850 });
  });

  test("shows the error of an invalid field", async () => {
    await renderUdonEditor();
    await fillField("Price", "cheap");

    await pressControl("Save dish");

    expect(await screen.findByText("Enter an amount in pounds, such as 8.50.")).toBeOnTheScreen();
  });

  test.each([
    ["Soya", null],
    ["Contains none of these", []],
  ])("after a press on %s, saves the allergens as %j", async (name, expectedAllergens) => {
    await renderUdonEditor();
    await pressControl(name, "checkbox");

    await pressControl("Save dish");

    expectCallWith(saveMenuItem, { allergens: expectedAllergens });
  });

  test("retries a failed save of a duplicate with the same id", async () => {
    saveMenuItem.mockRejectedValueOnce(new ApiError("timeout", "This is taking too long."));
    await renderEditor(`menu-item/new?sourceItemId=${udon.id}`, { handlers: { saveMenuItem } });
    await pressControl("Save dish");
    await screen.findByText("This is taking too long.");

    await pressControl("Save dish");

    await screen.findByText("Udon (copy) saved");
    expect(saveMenuItem.mock.calls[1]).toEqual(saveMenuItem.mock.calls[0]);
  });

  test("restores an item that was deleted during the edit, with what was typed", async () => {
    const getStaffMenu = jest.fn(() => ({
      categoryIds: [noodles.id],
      changedCategories: [noodles],
    }));
    await renderUdonEditor({ getStaffMenu });
    await fillField("Name", "Yaki Udon");
    getStaffMenu.mockReturnValue({
      categoryIds: [noodles.id],
      changedCategories: [{ ...noodles, items: [] }],
    });
    saveMenuItem.mockRejectedValueOnce(new ApiError("edit_conflict", "This dish was deleted."));

    await pressControl("Save dish");
    await pressControl("Put it back");

    expectCallWith(saveMenuItem, { name: "Yaki Udon", revision: 0 });
  });

  test("returns to the category choices after a category is added", async () => {
    await renderUdonEditor({ saveCategory: () => ({}) });
    await pressControl(/^Category:/);
    await pressControl("New category");
    await fillField("Category name", "Specials");

    await pressControl("Save category");

    expect(await screen.findByRole("radio", { name: noodles.name })).toBeOnTheScreen();
  });

  test("saves an uploaded photo", async () => {
    const photoUrl = `/photos/${"a".repeat(32)}`;
    const photoPicker = createFakePhotoPicker({
      status: "picked",
      base64Images: { thumbnail: "AA==", large: "AA==" },
    });
    await renderUdonEditor({ uploadPhoto: () => ({ photoUrl }) }, { photoPicker });
    await pressControl("Choose photo");
    await screen.findByLabelText("Remove photo");

    await pressControl("Save dish");

    expectCallWith(saveMenuItem, { photoUrl });
  });

  test("offers Settings when camera permission is denied", async () => {
    await renderUdonEditor(
      {},
      { photoPicker: createFakePhotoPicker({ status: "permission_denied" }) },
    );

    await pressControl("Take photo");

    expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
  });

  test("asks before discarding changes", async () => {
    await renderUdonEditor();
    await fillField("Name", "Yaki Udon");

    await pressControl("Back");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("reports an unknown id", async () => {
    await renderEditor(`menu-item/${randomUUID()}`);

    expect(await screen.findByText("We can't find that dish")).toBeOnTheScreen();
  });
});

test("deletes a category after saying how many items it has", async () => {
  const deleteCategory = jest.fn(() => ({}));
  await renderEditor(`category/${noodles.id}`, { handlers: { deleteCategory } });
  await pressControl("Delete category");
  await screen.findByText(/This also deletes its 1 dish\./);

  await pressControl("Delete");

  expectCallWith(deleteCategory, { id: noodles.id });
});

describe("deal editor", () => {
  const listDeals = () => [deal];

  test("shows that a code is already used", async () => {
    const saveDeal = () => Promise.reject(new ApiError("already_exists", "That code is in use."));
    await renderEditor(`deal/${deal.id}`, { handlers: { listDeals, saveDeal } });

    await pressControl("Save deal");

    expect(await screen.findByText("That code is in use.")).toBeOnTheScreen();
  });

  test("a merge keeps the typed amount in pounds when the remote edit is a percentage", async () => {
    const listStoredDeals = jest.fn(() => [{ ...deal, type: "fixed", value: 100 }]);
    const saveDeal = jest.fn(() => ({}));
    await renderEditor(`deal/${deal.id}`, { handlers: { listDeals: listStoredDeals, saveDeal } });
    await fillField("Amount off", "0.50");
    listStoredDeals.mockReturnValue([{ ...deal, revision: 2, type: "percent", value: 5 }]);
    saveDeal.mockRejectedValueOnce(new ApiError("edit_conflict", "This deal was changed."));

    await pressControl("Save deal");
    await pressControl("Save my changes too");

    expectCallWith(saveDeal, { revision: 2, type: "fixed", value: 50 });
  });

  test("empties the value when the type changes", async () => {
    await renderEditor(`deal/${deal.id}`, { handlers: { listDeals } });

    await pressControl("£ off", "radio");

    expect(await screen.findByLabelText("Amount off")).toHaveDisplayValue("");
  });
});
