import type { Profile } from "@/domain/accounts";
import type { StoredBasketLine } from "@/domain/basket";
import type { Deal } from "@/domain/deals";
import type { Category, MenuItem, Option, OptionGroup } from "@/domain/menu";
import type { Order, OrderLine } from "@/domain/orders";
import {
  createDailyHours,
  DEFAULT_SHOP_SETTINGS,
  type OpeningInterval,
  type ShopSettings,
  type WeeklyHours,
} from "@/domain/settings";
import { randomUUID } from "node:crypto";
import { DEMO_SHOP_LOCATION } from "../demo-town/shopLocation";

/** A Friday at 19:00 in winter, when London time equals UTC and the test shop is open. */
export const TEST_NOW = new Date("2027-01-15T19:00:00.000Z");

export function buildDailyHours(...intervals: OpeningInterval[]): WeeklyHours {
  return createDailyHours(intervals);
}

export function buildSettings(overrides: Partial<ShopSettings> = {}): ShopSettings {
  const { addressLine, postcode, coordinates } = DEMO_SHOP_LOCATION;
  return {
    ...DEFAULT_SHOP_SETTINGS,
    hours: buildDailyHours({ open: "17:00", close: "01:00" }),
    phone: "+447700900100",
    addressLine,
    postcode,
    shopLat: coordinates.lat,
    shopLng: coordinates.lng,
    deliveryEnabled: true,
    deliveryFeePence: 250,
    freeDeliveryOverPence: 4000,
    minOrderPence: 1500,
    ...overrides,
  };
}

export function buildOption(overrides: Partial<Option> = {}): Option {
  return {
    id: randomUUID(),
    name: "Regular",
    priceDeltaPence: 0,
    available: true,
    linkedItemId: null,
    allergens: [],
    ...overrides,
  };
}

export function buildOptionGroup(overrides: Partial<OptionGroup> = {}): OptionGroup {
  return { id: randomUUID(), name: "Size", minSelect: 1, maxSelect: 1, options: [], ...overrides };
}

export function buildMenuItem(overrides: Partial<MenuItem> = {}): MenuItem {
  return {
    id: randomUUID(),
    categoryId: randomUUID(),
    name: "Chicken Chow Mein",
    description: "",
    pricePence: 850,
    photoUrl: null,
    tags: [],
    allergens: [],
    allergenNote: "",
    available: true,
    isPlatter: false,
    platterSlots: null,
    sortOrder: 0,
    optionGroups: [],
    revision: 1,
    ...overrides,
  };
}

/** Returns a platter whose one group links to `linkedItems`. */
export function buildPlatter(
  platterSlots: number,
  linkedItems: MenuItem[],
  overrides: Partial<MenuItem> = {},
): MenuItem {
  const options = linkedItems.map(({ id, name }) => buildOption({ name, linkedItemId: id }));
  const selectionLimits = { minSelect: platterSlots, maxSelect: platterSlots };
  const group = buildOptionGroup({ name: "Dishes", options, ...selectionLimits });
  return buildMenuItem({
    name: "Sharing Platter",
    pricePence: 1950,
    isPlatter: true,
    platterSlots,
    optionGroups: [group],
    ...overrides,
  });
}

/** Sets `categoryId` and `sortOrder` on each of the category's items. */
export function buildCategory(overrides: Partial<Category> = {}): Category {
  const category = {
    id: randomUUID(),
    name: "Noodles",
    sortOrder: 0,
    active: true,
    version: 1,
    items: [],
    ...overrides,
  };
  const items = category.items.map((item, sortOrder) => ({
    ...item,
    categoryId: category.id,
    sortOrder,
  }));
  return { ...category, items };
}

export function buildBasketLine(
  menuItem: MenuItem,
  overrides: Partial<StoredBasketLine> = {},
): StoredBasketLine {
  return {
    id: randomUUID(),
    itemId: menuItem.id,
    name: menuItem.name,
    optionIds: [],
    quantity: 1,
    note: "",
    ...overrides,
  };
}

export function buildDeal(overrides: Partial<Deal> = {}): Deal {
  return {
    id: randomUUID(),
    code: "LANTERN10",
    title: "10% off over £20",
    type: "percent",
    value: 10,
    minSubtotalPence: 2000,
    validFrom: "2020-01-01T00:00:00.000Z",
    validTo: "2040-01-01T00:00:00.000Z",
    fulfilment: "any",
    onePerCustomer: false,
    active: true,
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: "user-1",
    role: "customer",
    email: "sam@example.com",
    name: "Sam",
    phone: "+447700900123",
    allergies: [],
    notificationsEnabled: true,
    createdAt: TEST_NOW.toISOString(),
    deletionRequestedAt: null,
    ...overrides,
  };
}

export function buildOrderLine(overrides: Partial<OrderLine> = {}): OrderLine {
  return {
    itemId: randomUUID(),
    nameSnapshot: "Chicken Chow Mein",
    isPlatter: false,
    unitPricePence: 850,
    quantity: 1,
    optionsSnapshot: [],
    note: "",
    allergens: { contains: [], isComplete: true },
    ...overrides,
  };
}

/** Returns a cash collection order for £8.50, placed at `TEST_NOW`. */
export function buildOrder(overrides: Partial<Order> = {}): Order {
  const placedAt = TEST_NOW.toISOString();
  return {
    id: randomUUID(),
    number: 142,
    revision: 1,
    userId: "user-1",
    contactName: "Sam",
    phone: "+447700900123",
    allergies: [],
    fulfilment: "collection",
    addressSnapshot: null,
    scheduledFor: null,
    lines: [buildOrderLine()],
    dealId: null,
    dealTitle: null,
    subtotalPence: 850,
    discountPence: 0,
    deliveryFeePence: 0,
    totalPence: 850,
    status: "placed",
    statusHistory: [{ status: "placed", at: placedAt }],
    terminationCause: null,
    rejectReason: null,
    paymentMethod: "cash",
    paymentStatus: "cash_due",
    paymentRef: null,
    refundedPence: 0,
    owedPence: 0,
    hasFailedRepayment: false,
    prepMinutes: 20,
    deliveryMinutes: 15,
    readyAt: null,
    originalReadyAt: null,
    createdAt: placedAt,
    placedAt,
    tradingDate: "2027-01-15",
    ...overrides,
  };
}
