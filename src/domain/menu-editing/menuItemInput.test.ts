import { randomUUID } from "node:crypto";
import {
  buildMenuItem,
  buildOption,
  buildOptionGroup,
  buildPlatter,
} from "../../../dev/testing/builders";
import { describeChanges, mergeEdits } from "../revisions";
import { MENU_ITEM_MERGE_RULES } from "./menuItemChanges";
import { convertToMenuItemInput, duplicateMenuItem, menuItemInputSchema } from "./menuItemInput";

const input = convertToMenuItemInput(buildMenuItem());
const { platter } = convertToMenuItemInput(buildPlatter(2, [buildMenuItem()]));
const option = buildOption();

function buildGroups(groupCount, overrides = {}) {
  return Array.from({ length: groupCount }, () =>
    buildOptionGroup({ options: [buildOption()], ...overrides }),
  );
}

describe("menuItemInputSchema", () => {
  test.each([
    ["Add at least one option.", { optionGroups: buildGroups(1, { minSelect: 0, options: [] }) }],
    [
      "The minimum can't be more than the maximum.",
      { optionGroups: buildGroups(1, { minSelect: 2 }) },
    ],
    [
      "The minimum can't be more than the number of options.",
      { optionGroups: buildGroups(1, { minSelect: 2, maxSelect: 2 }) },
    ],
    [
      "A group can have at most 50 options.",
      {
        optionGroups: buildGroups(1, { options: Array.from({ length: 51 }, () => buildOption()) }),
      },
    ],
    ["A dish can have at most 20 option groups.", { optionGroups: buildGroups(20), platter }],
    ["List each option once.", { optionGroups: buildGroups(2, { options: [option] }) }],
    ["Choose at least one dish.", { platter: { ...platter, options: [] } }],
    ["A platter can have at most 20 choices.", { platter: { ...platter, slotCount: 21 } }],
  ])("refuses with: %s", (expectedMessage, changes) => {
    const { error } = menuItemInputSchema.safeParse({ ...input, ...changes });

    expect(error.issues[0].message).toBe(expectedMessage);
  });

  test("drops a link from an ordinary group", () => {
    const optionGroups = buildGroups(1, { options: [buildOption({ linkedItemId: randomUUID() })] });

    const parsedInput = menuItemInputSchema.parse({ ...input, optionGroups });

    expect(parsedInput.optionGroups[0].options[0]).not.toHaveProperty("linkedItemId");
  });
});

test("gives the options of a duplicate new ids", () => {
  const menuItem = buildMenuItem({ optionGroups: buildGroups(1, { options: [option] }) });

  const [copiedOption] = duplicateMenuItem(menuItem, randomUUID).optionGroups[0].options;

  expect(copiedOption.id).not.toBe(option.id);
});

test("describes a change from no allergens to undeclared allergens", () => {
  expect(describeChanges(MENU_ITEM_MERGE_RULES, input, { ...input, allergens: null })).toEqual([
    "Allergens: not declared",
  ]);
});

describe("a merge of two edits", () => {
  const remote = { ...input, revision: 2, allergens: ["peanuts"], pricePence: 900 };

  function mergeLocalChanges(changes) {
    return mergeEdits(MENU_ITEM_MERGE_RULES, {
      base: input,
      local: { ...input, ...changes },
      remote,
    });
  }

  test("keeps the remote revision and the fields that only the remote edit changed", () => {
    expect(mergeLocalChanges({ name: "Udon" })).toEqual({ ...remote, name: "Udon" });
  });

  test("prefers the local value of a field that both edits changed", () => {
    expect(mergeLocalChanges({ pricePence: 950 }).pricePence).toBe(950);
  });
});
