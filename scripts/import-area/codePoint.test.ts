import { setUpTemporaryDirectory } from "../../dev/testing/temporaryDirectory";
import { streamCodePointFile } from "./codePoint";

const directory = setUpTemporaryDirectory();
const FIRST_LINE = '"LW1 1AA",10,400000,300000,"E92000001"';
const SECOND_LINE = '"LW12 2AB",10,401200,300000,"E92000001"';
const EXPECTED_ROWS = [
  { postcode: "LW1 1AA", easting: 400000, northing: 300000 },
  { postcode: "LW12 2AB", easting: 401200, northing: 300000 },
];

async function readRows(content) {
  const rows = [];
  await streamCodePointFile(directory.writeFile("lw.csv", content), (row) => rows.push(row));
  return rows;
}

test.each([
  ["the published layout", `${FIRST_LINE}\r\n${SECOND_LINE}\r\n`],
  ["seven-character postcodes", '"LW1 1AA",10,400000,300000\n"LW122AB",10,401200,300000\n'],
  ["a byte order mark", `\uFEFF${FIRST_LINE}\n${SECOND_LINE}`],
  ["header rows", `PC,PQ,EA,NO\nPostcode,Quality,Eastings\n${FIRST_LINE}\n${SECOND_LINE}`],
  ["mixed line endings", `\r\n${FIRST_LINE}\r${SECOND_LINE}\n`],
  ["semicolons", `${FIRST_LINE}\n${SECOND_LINE}`.replaceAll(",", ";")],
])("reads %s", async (_description, content) => {
  expect(await readRows(content)).toEqual(EXPECTED_ROWS);
});

test("skips a postcode that has no location", async () => {
  expect(await readRows(`${FIRST_LINE}\n"LW1 9ZZ",90,0,0,""`)).toEqual([EXPECTED_ROWS[0]]);
});

test("reads rows that span stream chunks", async () => {
  expect(await readRows(`${FIRST_LINE}\r\n`.repeat(10_000))).toHaveLength(10_000);
});

test("names the row and value of an invalid postcode", async () => {
  await expect(readRows(`${FIRST_LINE}\nTotal,1,2,3,4`)).rejects.toThrow(
    /Invalid postcode: path=.*lw\.csv, row=2, value="Total"/,
  );
});

test("rejects latitude and longitude in place of a grid reference", async () => {
  await expect(readRows("LW1 1AA,10,52.5,-1.0")).rejects.toThrow("Invalid easting");
});

test("rejects a file that ends within a northing", async () => {
  await expect(readRows(`${FIRST_LINE}\n"LW1 2AB",10,401200,300`)).rejects.toThrow("Truncated");
});

test("rejects a file without postcodes", async () => {
  await expect(readRows("name,price\nHar Gau,6.20\n")).rejects.toThrow("No postcodes");
});
