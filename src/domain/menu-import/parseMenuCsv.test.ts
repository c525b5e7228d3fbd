import fc from "fast-check";
import { generateMenuCsv } from "../../../dev/testing/menuCsv";
import { ApiError } from "../api";
import { findFileSizeRefusal, parseMenuCsv } from "./parseMenuCsv";

const PAD_THAI = { categoryName: "Noodles", name: "Pad Thai", pricePence: 720 };

test.each([
  ["commas", "Category,Name,Price\nNoodles,Pad Thai,7.20"],
  ["semicolons and decimal commas", "Category;Name;Price\nNoodles;Pad Thai;7,20"],
  ["tabs", "Category\tName\tPrice\nNoodles\tPad Thai\t7.20"],
  ["upper-case headers", "CATEGORY,NAME,PRICE\nNoodles,Pad Thai,7.20"],
  ["another column order", "price,name,category\n7.20,Pad Thai,Noodles"],
  ["header aliases", "Section,Dish name,Price (£)\nNoodles,Pad Thai,7.20"],
  ["an unknown column", "Item,Category,Name,Price,Stock\n12,Noodles,Pad Thai,7.20,4"],
  ["row numbers with no header", ",Category,Name,Price\n1,Noodles,Pad Thai,7.20"],
  ["a title above the header", "Menu, spring, 2027\n\nCategory;Name;Price\nNoodles;Pad Thai;7,20"],
  ["empty rows", "Category,Name,Price\n\n,,\nNoodles,Pad Thai,7.20\n \n"],
  ["a byte-order mark", '\uFEFF"Category",Name,Price\nNoodles,Pad Thai,7.20'],
  ["mixed line endings", "Menu\nCategory,Name,Price\r\nNoodles,Pad Thai,7.20\r"],
  ["padded cells", "Category , Name , Price\n Noodles , Pad  Thai , 7.20 "],
  ["a repeated header", "Category,Name,Price\nNoodles,Pad Thai,7.20\nCategory,Name,Price"],
  ["a full stop after the category", "Category,Name,Price\nNoodles.,Pad Thai,7.20"],
])("reads a file with %s", (_description, text) => {
  expect(parseMenuCsv(text)).toMatchObject({ rows: [PAD_THAI], invalidRows: [] });
});

test("lists the columns that it does not import", () => {
  const { ignoredColumnNames } = parseMenuCsv("Category,Name,Price,Alergens,\nRice,Plain,3,milk,");

  expect(ignoredColumnNames).toEqual(["alergens"]);
});

test.each(["蝦餃", "ผัดไทยกุ้งสด"])("keeps the name %s", (name) => {
  const { rows } = parseMenuCsv(`Category,Name,Price\nMains,${name},5`);

  expect(rows[0].name).toBe(name);
});

test("treats Thai names that differ only by a tone mark as different dishes", () => {
  const { rows } = parseMenuCsv("Category,Name,Price\nRice,ข้าว,3\nRice,ขาว,3");

  expect(rows).toHaveLength(2);
});

test("numbers an invalid row as a spreadsheet does", () => {
  const { invalidRows } = parseMenuCsv(
    'Menu\nCategory,Name,Price\n\nRice,"Egg\nRice",3\nRice,Plain,',
  );

  expect(invalidRows).toEqual([
    { rowNumber: 5, name: "Plain", messages: ["The price is missing."] },
  ]);
});

test("keeps the valid rows beside an invalid one", () => {
  const { rows } = parseMenuCsv("Category,Name,Price\nRice,Plain,\nNoodles,Pad Thai,7.20");

  expect(rows).toEqual([PAD_THAI]);
});

test("reports a dish that its category lists twice", () => {
  const { invalidRows } = parseMenuCsv("Category,Name,Price\nRice,Plain,3\nrice,PLAIN,4");

  expect(invalidRows[0].messages).toEqual(["This dish is already in row 2."]);
});

test.each([
  ["an empty file", "\n", "This file is empty."],
  ["a header with no rows", "Category,Name,Price", "no dishes below the headings"],
  ["a missing column", "Category,Name\nRice,Plain", "couldn't find a price column"],
  ["a duplicated column", "Category,Name,Price,Price\nRice,Plain,3,4", "Two columns are headed"],
  ["an unclosed quote", 'Category,Name,Price\nRice,"Plain,3\nRice,Egg,4', "Row 2 has a stray"],
  ["text that is not UTF-8", "Category,Name,Price\nRice,Plain,\uFFFD3", "CSV UTF-8"],
  ["more rows than a menu holds", generateMenuCsv(2001), "at most 2000 dishes"],
])("refuses %s", (_description, text, expectedMessage) => {
  expect(() => parseMenuCsv(text)).toThrow(expectedMessage);
});

test("accepts a file of exactly 1 MB", () => {
  expect(findFileSizeRefusal(1_000_000)).toBeNull();
});

test("refuses a file above 1 MB", () => {
  expect(findFileSizeRefusal(1_000_001).message).toContain("at most 1 MB");
});

test("throws only an ApiError for arbitrary rows", () => {
  const fragment = fc.oneof(fc.constantFrom(",", "\n", '"', "£", "none", "7.20"), fc.string());

  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 40 }), (fragments) => {
      try {
        parseMenuCsv(`Category,Name,Price,Allergens\n${fragments.join("")}`);
      } catch (error) {
        expect(error).toBeInstanceOf(ApiError);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
