import {
  buildCardFields,
  buildOptionsSnapshot,
  buildOrderInStatus,
  DELIVERY_FIELDS,
} from "../../../dev/testing/boardOrders";
import { buildOrderLine } from "../../../dev/testing/builders";
import { canPrintTicket, renderKitchenTicket } from "./kitchenTicket";

function renderTicket(overrides) {
  return renderKitchenTicket(buildOrderInStatus("accepted", overrides), "Europe/London");
}

function listParagraphs(overrides) {
  return [...renderTicket(overrides).matchAll(/<p[^>]*>(.*?)<\/p>/g)].map(([, text]) => text);
}

test("prints the number, due time, lines, customer and cash of a delivery", () => {
  const line = buildOrderLine({
    quantity: 2,
    optionsSnapshot: buildOptionsSnapshot("Large"),
    note: "No onions",
  });

  expect(listParagraphs({ ...DELIVERY_FIELDS, lines: [line] })).toEqual([
    "#142",
    "DELIVERY",
    "Due 19:10, Fri 15 Jan",
    "2 × Chicken Chow Mein",
    "Large",
    "Note: No onions",
    "Sam",
    "07700 900123",
    "8 Orchard Row",
    "LW2 4DE",
    "Side door, ring twice",
    "Cash to collect: £19.50",
  ]);
});

test("totals a platter's dishes over its quantity", () => {
  const optionsSnapshot = buildOptionsSnapshot("Rolls", "Rolls", "Ribs");
  const lines = [buildOrderLine({ isPlatter: true, quantity: 2, optionsSnapshot })];

  expect(listParagraphs({ lines })).toEqual(expect.arrayContaining(["4 × Rolls", "2 × Ribs"]));
});

test("prints a slot in the shop's time zone", () => {
  expect(listParagraphs({ scheduledFor: "2027-07-16T23:15:00.000Z" })).toContain(
    "Scheduled for 00:15, Sat 17 Jul",
  );
});

test("asks for no cash on a paid order", () => {
  expect(listParagraphs(buildCardFields("paid")).at(-1)).toBe("Paid: £8.50");
});

test("prints the declared allergies", () => {
  expect(listParagraphs({ allergies: ["tree_nuts", "peanuts"] })).toContain(
    "ALLERGY: TREE NUTS, PEANUTS",
  );
});

test.each([
  ["Allergens: gluten, soya", { contains: ["gluten", "soya"], isComplete: true }, []],
  ["Allergens: not all declared", { contains: [], isComplete: false }, []],
  ["Contains peanuts", { contains: ["gluten", "peanuts"], isComplete: true }, ["peanuts", "milk"]],
  ["Check for peanuts", { contains: [], isComplete: false }, ["peanuts"]],
  [
    "Contains milk · Check for peanuts",
    { contains: ["milk"], isComplete: false },
    ["milk", "peanuts"],
  ],
])("prints '%s' under a line", (expected, allergens, allergies) => {
  expect(listParagraphs({ allergies, lines: [buildOrderLine({ allergens })] })).toContain(expected);
});

test("escapes every text that a user wrote", () => {
  const markup = "<b>";
  const html = renderTicket({
    contactName: markup,
    addressSnapshot: { ...DELIVERY_FIELDS.addressSnapshot, line1: markup, notes: markup },
    lines: [
      buildOrderLine({
        nameSnapshot: markup,
        note: markup,
        optionsSnapshot: buildOptionsSnapshot(markup),
      }),
    ],
  });

  expect(html).not.toContain(markup);
  expect(html.match(/&lt;b&gt;/g)).toHaveLength(6);
});

test.each([
  ["placed", "cash_due", false],
  ["accepted", "authorised", false],
  ["accepted", "paid", true],
  ["accepted", "cash_due", true],
  ["cancelled", "refunded", false],
])("status=%s, paymentStatus=%s has canPrintTicket=%s", (status, paymentStatus, expected) => {
  expect(canPrintTicket(buildOrderInStatus(status, { paymentStatus }))).toBe(expected);
});
