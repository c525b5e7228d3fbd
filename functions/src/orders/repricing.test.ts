import type { MenuItem } from "@/domain/menu";
import {
  buildBasketLine,
  buildCategory,
  buildMenuItem,
  buildOption,
  buildOptionGroup,
  buildPlatter,
} from "../../../dev/testing/builders";
import { buildOrderRequest } from "../../../dev/testing/demoOrders";
import { setUpOrderScenario } from "../../../dev/testing/orderScenario";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";

const backend = setUpTestBackend();
const scenario = setUpOrderScenario(backend);
const { customer } = scenario;
const category = buildCategory();
const menuItem = buildMenuItem({ name: "Lo Mein", pricePence: 850 });

function saveMenuItems(...items: MenuItem[]) {
  return backend.seed({ categories: [buildCategory({ ...category, items })] });
}

async function buildRequest() {
  await saveMenuItems(menuItem);
  return buildOrderRequest(customer.api, { lines: [buildBasketLine(menuItem)] });
}

describe("validateBasket", () => {
  test("reports no change for a current quote", async () => {
    expect(await backend.api.call("validateBasket", await buildRequest())).toMatchObject({
      quote: { totalPence: 850 },
      changes: [],
    });
  });

  test("lists a changed price", async () => {
    const request = await buildRequest();
    await saveMenuItems({ ...menuItem, pricePence: 900 });

    const { changes } = await backend.api.call("validateBasket", request);

    expect(changes).toContainEqual({
      type: "price",
      label: "Lo Mein",
      before: "£8.50",
      after: "£9.00",
    });
  });

  test("flags an unavailable line instead of comparing prices", async () => {
    const request = await buildRequest();
    await saveMenuItems({ ...menuItem, available: false });

    expect(await backend.api.call("validateBasket", request)).toMatchObject({
      quote: { lines: [{ selectionError: "item_unavailable" }] },
      changes: [],
    });
  });
});

describe("placeOrder after a menu change", () => {
  test.each<[Partial<MenuItem>, string]>([
    [{ pricePence: 900 }, "prices_changed"],
    [{ pricePence: 800 }, "prices_changed"],
    [{ allergens: ["peanuts"] }, "allergens_changed"],
    [{ allergens: null }, "allergens_changed"],
    [{ available: false }, "items_unavailable"],
  ])("refuses the change %j with %s", async (changes, errorCode) => {
    const request = await buildRequest();
    await saveMenuItems({ ...menuItem, ...changes });

    await expect(customer.api.call("placeOrder", request)).rejects.toMatchObject({ errorCode });
  });

  test("returns the first result to a retry", async () => {
    const request = await buildRequest();
    const firstResponse = await customer.api.call("placeOrder", request);
    await saveMenuItems({ ...menuItem, pricePence: 900, available: false });

    expect(await customer.api.call("placeOrder", request)).toEqual(firstResponse);
  });
});

describe("placeOrder with a peanut allergy", () => {
  const satay = buildMenuItem({ name: "Satay", allergens: ["peanuts"] });
  const platter = buildPlatter(1, [satay]);
  const peanutSauce = buildOption({ name: "Peanut sauce", allergens: ["peanuts"] });
  const rice = buildMenuItem({
    name: "Rice",
    optionGroups: [buildOptionGroup({ minSelect: 0, options: [peanutSauce] })],
  });
  const undeclaredItem = buildMenuItem({ name: "Special", allergens: null });
  beforeEach(() => saveMenuItems(satay, platter, rice, undeclaredItem));

  function buildLineWithAllOptions(item: MenuItem) {
    const optionIds = item.optionGroups.flatMap(({ options }) => options.map(({ id }) => id));
    return buildBasketLine(item, { optionIds });
  }

  test.each([
    ["a platter's satay", platter],
    ["an added sauce", rice],
    ["undeclared allergens", undeclaredItem],
  ])("requires confirmation of %s", async (_, item) => {
    await expect(
      scenario.placeOrder({ lines: [buildLineWithAllOptions(item)], allergies: ["peanuts"] }),
    ).rejects.toMatchObject({ errorCode: "allergy_unconfirmed" });
  });

  test("requires no confirmation without a conflict", async () => {
    const order = await scenario.placeOrder({
      lines: [buildBasketLine(rice)],
      allergies: ["peanuts"],
    });

    expect(order.allergies).toEqual(["peanuts"]);
  });

  test("stores the allergens of a confirmed line", async () => {
    const order = await scenario.placeOrder({
      lines: [buildLineWithAllOptions(platter)],
      allergies: ["peanuts"],
      allergyConflictsConfirmed: true,
    });

    expect(order.lines).toMatchObject([{ allergens: { contains: ["peanuts"], isComplete: true } }]);
  });
});

test("placeOrder refuses an order that would exceed one Firestore document", async () => {
  const optionGroups = Array.from({ length: 2 }, () =>
    buildOptionGroup({
      maxSelect: 50,
      options: Array.from({ length: 50 }, () => buildOption({ name: "x".repeat(80) })),
    }),
  );
  await saveMenuItems({ ...menuItem, optionGroups });
  const optionIds = optionGroups.flatMap(({ options }) => options.map(({ id }) => id));
  const lines = Array.from({ length: 100 }, () => buildBasketLine(menuItem, { optionIds }));

  await expect(scenario.placeOrder({ lines })).rejects.toMatchObject({
    errorCode: "limit_exceeded",
  });
});
