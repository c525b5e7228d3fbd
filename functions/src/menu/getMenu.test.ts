import { DEMO_CATEGORIES } from "../../../dev/seed/demoShop";
import { countDocumentReads } from "../../../dev/testing/documentReads";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";

const backend = setUpTestBackend();
const [starters] = DEMO_CATEGORIES;

beforeEach(() => backend.seed({ categories: DEMO_CATEGORIES }));

function getMenu(categoryVersions = {}) {
  return backend.api.call("getMenu", { categoryVersions });
}

async function getCategoryVersions() {
  const { changedCategories } = await getMenu();
  return Object.fromEntries(changedCategories.map(({ id, version }) => [id, version]));
}

async function changeOneItem() {
  const staff = await backend.createUser("staff");
  await staff.api.call("setAvailability", {
    itemId: starters.items[0].id,
    optionId: null,
    available: false,
  });
}

describe("document reads", () => {
  test("are one for each category plus one on the first load", async () => {
    expect(await countDocumentReads(backend, getMenu)).toBe(DEMO_CATEGORIES.length + 1);
  });

  test("are two after one item changes", async () => {
    const categoryVersions = await getCategoryVersions();
    await changeOneItem();

    expect(await countDocumentReads(backend, () => getMenu(categoryVersions))).toBe(2);
  });

  test("are one when nothing changed", async () => {
    const categoryVersions = await getCategoryVersions();

    expect(await countDocumentReads(backend, () => getMenu(categoryVersions))).toBe(1);
  });

  test("are two for an availability change", async () => {
    expect(await countDocumentReads(backend, changeOneItem)).toBe(2);
  });
});

test("returns only the category that changed", async () => {
  const categoryVersions = await getCategoryVersions();
  await changeOneItem();

  const { changedCategories } = await getMenu(categoryVersions);

  expect(changedCategories.map(({ id }) => id)).toEqual([starters.id]);
});

describe("a hidden category", () => {
  beforeEach(() => backend.seed({ categories: [{ ...starters, active: false }] }));

  test("is absent from the customers' menu", async () => {
    expect(JSON.stringify(await getMenu())).not.toContain(starters.id);
  });

  test("is in the staff menu", async () => {
    const staff = await backend.createUser("staff");

    const { categoryIds } = await staff.api.call("getStaffMenu", { categoryVersions: {} });

    expect(categoryIds).toContain(starters.id);
  });
});
