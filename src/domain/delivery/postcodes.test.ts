import { normalisePostcode, splitPostcode } from "./postcodes";

test.each(["lw12ab", " LW1  2AB ", "L W 1 2 a b", "LW1\u00a02AB"])("normalises %j", (text) => {
  expect(normalisePostcode(text)).toBe("LW1 2AB");
});

test.each(["", "LW1", "LW1 2A", "12345", "LW1 2AB UK"])("rejects %j", (text) => {
  expect(normalisePostcode(text)).toBeNull();
});

test("keeps a London sub-district's letter in the district", () => {
  expect(splitPostcode("EC1A 1BB")).toEqual({ district: "EC1A", inwardCode: "1BB" });
});
