import { encodeOsmExtract } from "../../../dev/testing/osmExtract";
import { hasCompleteBlocks } from "./pbfFraming";

function encodeExtract(nameLength) {
  const tags = { name: "a".repeat(nameLength) };
  return encodeOsmExtract([{ type: "node", id: 1, lat: 0, lon: 0, tags }]);
}

test.each([1, 200, 20_000])("accepts a complete block of more than %d bytes", (nameLength) => {
  expect(hasCompleteBlocks(encodeExtract(nameLength))).toBe(true);
});

test("rejects a file that lacks its last byte", () => {
  expect(hasCompleteBlocks(encodeExtract(200).subarray(0, -1))).toBe(false);
});
