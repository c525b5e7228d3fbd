import type { OrderLine } from "@/domain/orders";
import {
  buildCardFields,
  buildOptionsSnapshot,
  buildOrderInStatus,
  buildScheduledOrder,
  DELIVERY_FIELDS,
  getTestInstant,
} from "../../dev/testing/boardOrders";
import { buildOrderLine } from "../../dev/testing/builders";

function buildLine(
  quantity: number,
  nameSnapshot: string,
  unitPricePence: number,
  ...optionNames: string[]
): OrderLine {
  return buildOrderLine({
    quantity,
    nameSnapshot,
    unitPricePence,
    optionsSnapshot: buildOptionsSnapshot(...optionNames),
  });
}

const CURRY = buildLine(1, "Thai Green Curry", 980, "Chicken", "Medium");
const RICE = buildLine(2, "Jasmine Rice", 320);
const PAD_THAI = buildLine(1, "Pad Thai", 950);
const CHOW_MEIN = { ...buildLine(2, "Chicken Chow Mein", 1050, "Large"), note: "No onions please" };
const PLATTER: OrderLine = {
  ...buildLine(2, "Sharing Platter", 1950, "Spring Rolls", "Spring Rolls", "Chicken Satay"),
  isPlatter: true,
  allergens: { contains: ["gluten", "peanuts", "soya"], isComplete: true },
};

export const LIVE_ORDERS = {
  allergy: buildOrderInStatus("placed", {
    number: 143,
    contactName: "Alex",
    placedAt: getTestInstant(-11),
    allergies: ["peanuts"],
    lines: [CURRY, RICE],
    ...DELIVERY_FIELDS,
    ...buildCardFields("authorised"),
  }),
  placed: buildOrderInStatus("placed", {
    number: 144,
    contactName: "Jo",
    lines: [PAD_THAI, buildLine(1, "Tom Yum Soup", 620), buildLine(1, "Spring Rolls", 460)],
  }),
  preparing: buildOrderInStatus("preparing", {
    number: 142,
    allergies: ["peanuts"],
    lines: [CHOW_MEIN, PLATTER],
    ...DELIVERY_FIELDS,
    ...buildCardFields("paid"),
  }),
  ready: buildOrderInStatus("ready", { number: 140, contactName: "Lee", lines: [CURRY, RICE] }),
  out: buildOrderInStatus("out_for_delivery", {
    number: 139,
    contactName: "Max",
    readyAt: getTestInstant(-5),
    ...DELIVERY_FIELDS,
    ...buildCardFields("paid"),
  }),
  unpaid: buildOrderInStatus("completed", {
    number: 136,
    contactName: "Priya",
    ...DELIVERY_FIELDS,
  }),
  awaitingCapture: buildOrderInStatus("accepted", {
    number: 145,
    contactName: "Noor",
    readyAt: getTestInstant(20),
    ...buildCardFields("authorised"),
  }),
  scheduled: buildScheduledOrder(135, { number: 127, contactName: "Kim", lines: [PLATTER] }),
  tomorrow: buildScheduledOrder(23 * 60, {
    number: 131,
    contactName: "Ade",
    ...buildCardFields("paid"),
  }),
};

export const FINISHED_ORDERS = {
  collected: buildOrderInStatus("completed", { number: 135, paymentStatus: "paid" }),
  refunded: buildOrderInStatus("completed", {
    number: 134,
    contactName: "Hannah",
    refundedPence: 320,
    lines: [CURRY, RICE],
    ...DELIVERY_FIELDS,
    ...buildCardFields("paid"),
  }),
  rejected: buildOrderInStatus("rejected", {
    number: 133,
    contactName: "Tom",
    terminationCause: "staff_rejection",
    rejectReason: "A dish has sold out",
    ...buildCardFields("released"),
  }),
  anonymised: buildOrderInStatus("cancelled", {
    number: 132,
    userId: null,
    contactName: "",
    phone: "",
    terminationCause: "customer_cancellation",
    paymentStatus: "released",
  }),
};

export const LONG_TEXT_ORDER = buildOrderInStatus("placed", {
  number: 10482,
  contactName: "Maximiliana Featherstonehaugh-Cholmondeley of the Riverside Rowing Club",
  allergies: ["gluten", "crustaceans", "tree_nuts", "peanuts", "sesame", "sulphites"],
  scheduledFor: getTestInstant(24 * 60),
  lines: [
    {
      ...buildLine(
        20,
        "Crispy Aromatic Duck with Pancakes, Cucumber, Spring Onion and Hoisin",
        5420,
        "Whole duck",
        "Extra pancakes",
        "Extra hoisin sauce",
        "Chilli oil on the side",
      ),
      note: "Please pack each one in its own box and write the table number on the lid, thank you very much",
      allergens: { contains: ["gluten", "sesame"], isComplete: false },
    },
    PLATTER,
    CURRY,
    RICE,
    PAD_THAI,
    CURRY,
    RICE,
    CHOW_MEIN,
  ],
  ...DELIVERY_FIELDS,
});
