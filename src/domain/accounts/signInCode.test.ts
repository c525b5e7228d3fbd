import { applyCodeEdit } from "./signInCode";

test.each([
  ["appends a typed digit", "48", "481", "481"],
  ["removes a deleted digit", "481", "48", "48"],
  ["ignores a typed letter", "48", "48a", "48"],
  ["ignores a seventh digit", "481902", "4819027", "481902"],
  ["keeps leading zeros", "", "001902", "001902"],
  ["accepts a pasted code with a space", "", " 481 902 ", "481902"],
  ["finds the code in a pasted sentence", "", "For 10 minutes, use 481902.", "481902"],
  ["replaces typed digits with a pasted code", "77", "77481902", "481902"],
])("%s", (_title, previousCode, editedText, expectedCode) => {
  expect(applyCodeEdit(previousCode, editedText)).toBe(expectedCode);
});
