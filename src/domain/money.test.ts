import { formatPence, formatPenceCompact, parsePoundsToPence } from "./money";

test.each([
  [0, "£0.00"],
  [5, "£0.05"],
  [850, "£8.50"],
  [123456, "£1,234.56"],
])("formats %i pence as %s", (pence, expected) => {
  expect(formatPence(pence)).toBe(expected);
});

test.each([
  [1500, "£15"],
  [250, "£2.50"],
])("formats %i pence compactly as %s", (pence, expected) => {
  expect(formatPenceCompact(pence)).toBe(expected);
});

test.each([
  ["£7.20", 720],
  [" £ 7.20 ", 720],
  ["3.5", 350],
  ["2", 200],
  [".5", 50],
  ["7,20", 720],
  ["19.99", 1999],
  ["1,234.56", 123456],
  ["1.234,56", 123456],
])("parses %j as %i pence", (text, expected) => {
  expect(parsePoundsToPence(text)).toBe(expected);
});

test.each(["", "£", "free", "-2", "1.234", "1,234", "1e3", "7 20"])("does not parse %j", (text) => {
  expect(parsePoundsToPence(text)).toBeNull();
});
