import type { CallInput } from "@/domain/api";
import { UNSAVED_REVISION, type Revisioned } from "@/domain/revisions";
import {
  deliverySettingsSchema,
  kitchenSettingsSchema,
  openingHoursSchema,
  shopDetailsSchema,
  type SettingsSection,
} from "@/domain/settings";
import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { DEMO_CATEGORIES } from "../../seed/demoShop";
import { buildSettings } from "../builders";
import { findDemoMenuItem } from "../demoOrders";
import type { InputFactories, SampleContext } from "./sampleContext";

const MENU_ITEM = findDemoMenuItem("Chicken Chow Mein");
const DATE_RANGE = { firstDate: "2027-02-06", lastDate: "2027-02-07" };
const TEAM_MEMBER_EMAIL = `team-member-${randomUUID()}@example.com`;

function buildMenuItemInput(): CallInput<"saveMenuItem"> {
  const id = randomUUID();
  return { ...MENU_ITEM, id, name: id, revision: UNSAVED_REVISION, platter: null };
}

function buildCategoryInput(): CallInput<"saveCategory"> {
  const id = randomUUID();
  return { id, name: id };
}

function buildDealInput(): CallInput<"saveDeal"> {
  return {
    id: randomUUID(),
    revision: UNSAVED_REVISION,
    code: "",
    title: "New Year",
    type: "percent",
    value: 8,
    minSubtotalPence: 0,
    fulfilment: "any",
    onePerCustomer: false,
    ...DATE_RANGE,
  };
}

async function createDeal({ manager }: SampleContext): Promise<{ id: string }> {
  const input = buildDealInput();
  await manager.api.call("saveDeal", input);
  return { id: input.id };
}

/** Returns the fields of every section. A section's schema strips those of the others. */
async function buildSectionFields(
  { manager }: SampleContext,
  section: SettingsSection,
): Promise<Revisioned> {
  const { revisions } = (await manager.api.call("getSettings", {})).settings;
  const settings = buildSettings();
  return { ...settings, ...settings.hours, revision: revisions[section] };
}

export const managementInputs = {
  getStaffMenu: () => ({ categoryVersions: {} }),
  setAvailability: () => ({ itemId: MENU_ITEM.id, optionId: null, available: false }),
  saveCategory: buildCategoryInput,
  setCategoryActive: () => ({ id: MENU_ITEM.categoryId, active: true }),
  sortCategories: () => ({ categoryIds: DEMO_CATEGORIES.map(({ id }) => id).reverse() }),
  async deleteCategory({ manager }) {
    const input = buildCategoryInput();
    await manager.api.call("saveCategory", input);
    return { id: input.id };
  },
  saveMenuItem: buildMenuItemInput,
  sortMenuItems: () => ({ categoryId: MENU_ITEM.categoryId, itemIds: [MENU_ITEM.id] }),
  async deleteMenuItem({ manager }) {
    const input = buildMenuItemInput();
    await manager.api.call("saveMenuItem", input);
    return { id: input.id };
  },
  importMenu: () => ({
    rows: [{ categoryName: "Desserts", name: randomUUID(), pricePence: 450, allergens: ["milk"] }],
  }),
  listDeals: () => ({}),
  saveDeal: buildDealInput,
  setDealActive: async (context) => ({ ...(await createDeal(context)), active: false }),
  deleteDeal: createDeal,
  setPause: () => ({ pause: "resume" }),
  updateShopDetails: async (context) =>
    shopDetailsSchema.parse(await buildSectionFields(context, "details")),
  updateOpeningHours: async (context) =>
    openingHoursSchema.parse(await buildSectionFields(context, "hours")),
  addClosedDates: () => DATE_RANGE,
  removeClosedDates: () => DATE_RANGE,
  updateDeliverySettings: async (context) =>
    deliverySettingsSchema.parse(await buildSectionFields(context, "delivery")),
  updateKitchenSettings: async (context) =>
    kitchenSettingsSchema.parse(await buildSectionFields(context, "kitchen")),
  listTeam: () => ({}),
  grantRole: () => ({ email: TEAM_MEMBER_EMAIL, role: "staff" }),
  async removeRole({ manager }) {
    await manager.api.call("grantRole", { email: TEAM_MEMBER_EMAIL, role: "staff" });
    return { email: TEAM_MEMBER_EMAIL };
  },
  getSalesReport: () => ({ dayCount: 30 }),
  exportSales: () => ({ dayCount: 30 }),
  async uploadPhoto() {
    const base64Image = await readFile("dev/seed/photos/har-gau.webp", "base64");
    return { thumbnail: base64Image, large: base64Image };
  },
} satisfies Partial<InputFactories>;
