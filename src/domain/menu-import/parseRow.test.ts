import { parseRow } from "./parseRow";
import { readTable } from "./readTable";

function parseLine(line) {
  const { header, rows } = readTable(`Category,Name,Price,Description,Tags,Allergens\n${line}`);
  return parseRow(rows[0].cells, header);
}

function parseCells({ name = "Pad Thai", price = "7.20", tags = "", allergens = "" }) {
  return parseLine(`Noodles,${name},"${price}",,"${tags}","${allergens}"`);
}

describe("price", () => {
  test.each([
    ["£7.20", 720],
    ["3.5", 350],
    ["2", 200],
    ["7,20", 720],
    ["£1,234.50", 123450],
    ["1 234,50", 123450],
    ["４．８０", 480],
  ])("reads %s as %i pence", (price, expectedPence) => {
    expect(parseCells({ price }).row.pricePence).toBe(expectedPence);
  });

  test.each(["1.234", "-3", "$4", "4/6", "about 5"])("reports %s", (price) => {
    expect(parseCells({ price }).messages).toEqual([
      `We can't read the price “${price}”. Write it like 7.20.`,
    ]);
  });

  test("reports a blank cell", () => {
    expect(parseCells({ price: "" }).messages).toEqual(["The price is missing."]);
  });

  test("reports an unquoted decimal comma", () => {
    expect(parseLine("Noodles,Pad Thai,7,20").messages).toEqual([
      "The comma splits the price “7,20”. Write it as 7.20.",
    ]);
  });

  test("reports an unquoted thousands separator", () => {
    expect(parseLine("Platters,Banquet,£1,250.00").messages).toEqual([
      "The comma splits the price “£1,250.00”. Write it as 1250.00.",
    ]);
  });

  test("names the limit", () => {
    expect(parseCells({ price: "10000" }).messages).toEqual([
      "Price: The amount can be at most £9,999.99.",
    ]);
  });
});

describe("allergens", () => {
  test.each([
    ["Soya; Gluten", ["gluten", "soya"]],
    ["egg and dairy", ["eggs", "milk"]],
    ["Tree nuts / peanuts", ["tree_nuts", "peanuts"]],
    ["sesame，fish", ["fish", "sesame"]],
    ["Cereals containing gluten, wheat", ["gluten"]],
    ["None", []],
  ])("reads %s", (allergens, expectedAllergens) => {
    expect(parseCells({ allergens }).row.allergens).toEqual(expectedAllergens);
  });

  test.each(["", " ", "-", "N/A", ","])("declares nothing for %j", (allergens) => {
    expect(parseCells({ allergens }).row.allergens).toBeUndefined();
  });

  test.each(["garlic", "gluten free"])("reports the unknown term %s", (allergens) => {
    expect(parseCells({ allergens }).messages).toEqual([
      `“${allergens}” isn't one of the 14 allergens.`,
    ]);
  });

  test("reports an ambiguous term", () => {
    expect(parseCells({ allergens: "nuts" }).messages).toEqual([
      "“nuts” could mean two allergens. Write tree nuts, peanuts or both.",
    ]);
  });

  test("rejects none beside an allergen", () => {
    expect(parseCells({ allergens: "none, milk" }).row).toBeNull();
  });
});

test("reads tags", () => {
  expect(parseCells({ tags: "Vegan, SPICY" }).row.tags).toEqual(["spicy", "vegan"]);
});

test("reports every error of a row", () => {
  expect(parseCells({ name: "", tags: "hot" }).messages).toEqual([
    "The name is missing.",
    "“hot” isn't a tag. Use spicy, vegetarian, vegan or nuts.",
  ]);
});

test("names the length limit of a name", () => {
  expect(parseCells({ name: "x".repeat(81) }).messages).toEqual([
    "Name: Use at most 80 characters.",
  ]);
});

test("reports an unquoted list instead of dropping its last allergen", () => {
  const { messages } = parseLine("Noodles,Pad Thai,7.20,,,eggs,peanuts");

  expect(messages).toEqual([expect.stringContaining("more cells than headings")]);
});

test.each([
  ["Category,Name,Price,Allergens,", "Noodles,Pad Thai,7.20,eggs,peanuts"],
  ["Category,Name,Allergens,,Price", "Noodles,Pad Thai,eggs,peanuts,7.20"],
  ["Category,Name,Price,Allergens,Description", "Noodles,Pad Thai,7.20,eggs,peanuts,"],
])("reports an allergen that overflows its column under the header %s", (headerLine, line) => {
  const { header, rows } = readTable(`${headerLine}\n${line}`);

  expect(parseRow(rows[0].cells, header).messages).toEqual([
    expect.stringContaining("more cells than headings, at “peanuts”"),
  ]);
});
