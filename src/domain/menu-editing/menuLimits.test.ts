import { findMenuLimitRefusal } from ".";
import {
  buildCategory,
  buildMenuItem,
  buildOption,
  buildOptionGroup,
} from "../../../dev/testing/builders";

test("refuses a menu that would exceed one Firestore transaction", () => {
  const optionGroups = [buildOptionGroup({ options: Array(50).fill(buildOption()) })];
  const category = buildCategory({ items: Array(20).fill(buildMenuItem({ optionGroups })) });

  expect(findMenuLimitRefusal(Array(100).fill(category))?.message).toContain("at most 8 MB");
});
