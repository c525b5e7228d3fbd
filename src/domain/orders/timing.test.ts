import { buildOrder, TEST_NOW } from "../../../dev/testing/builders";
import {
  findReadyTimeRefusal,
  getCookingDueAt,
  getEta,
  getPaymentDeadline,
  hasAcceptanceTimedOut,
  suggestReadyAt,
} from "./timing";

function createInstant(wallTime: string) {
  return `2027-01-15T${wallTime}:00.000Z`;
}

function createDate(wallTime: string) {
  return new Date(createInstant(wallTime));
}

describe("getEta", () => {
  test.each([
    ["collection", "19:20"],
    ["delivery", "19:35"],
  ] as const)("of a %s that is ready at 19:20 is %s", (fulfilment, expectedTime) => {
    expect(getEta(buildOrder({ fulfilment, readyAt: createInstant("19:20") }))).toEqual(
      createDate(expectedTime),
    );
  });

  test("is null before acceptance", () => {
    expect(getEta(buildOrder())).toBeNull();
  });
});

describe("suggestReadyAt", () => {
  const scheduledDelivery = buildOrder({
    fulfilment: "delivery",
    scheduledFor: createInstant("21:00"),
  });

  test("adds prepMinutes for an ASAP order", () => {
    expect(suggestReadyAt(buildOrder(), TEST_NOW)).toEqual(createDate("19:20"));
  });

  test("subtracts deliveryMinutes from the slot", () => {
    expect(suggestReadyAt(scheduledDelivery, TEST_NOW)).toEqual(createDate("20:45"));
  });

  test("adds prepMinutes when the slot can no longer be met", () => {
    expect(suggestReadyAt(scheduledDelivery, createDate("20:50"))).toEqual(createDate("21:10"));
  });
});

describe("getCookingDueAt", () => {
  test("is null for an ASAP order", () => {
    expect(getCookingDueAt(buildOrder())).toBeNull();
  });

  test("subtracts the lead time from the slot before acceptance", () => {
    const order = buildOrder({ fulfilment: "delivery", scheduledFor: createInstant("21:00") });

    expect(getCookingDueAt(order)).toEqual(createDate("20:25"));
  });

  test("follows readyAt after acceptance", () => {
    const order = buildOrder({
      scheduledFor: createInstant("21:00"),
      readyAt: createInstant("21:30"),
    });

    expect(getCookingDueAt(order)).toEqual(createDate("21:10"));
  });
});

test("getPaymentDeadline is 30 minutes after creation", () => {
  expect(getPaymentDeadline(buildOrder())).toEqual(createDate("19:30"));
});

describe("hasAcceptanceTimedOut", () => {
  test.each([
    [null, "19:29", false],
    [null, "19:30", true],
    ["21:00", "20:39", false],
    ["21:00", "20:40", true],
    ["19:30", "19:29", false],
    ["19:30", "19:30", true],
  ])("for an order placed at 19:00 for the slot %s, at %s is %s", (slot, wallTime, expected) => {
    const order = buildOrder({ scheduledFor: slot && createInstant(slot) });

    expect(hasAcceptanceTimedOut(order, 30, createDate(wallTime))).toBe(expected);
  });

  test("counts from placedAt, not createdAt", () => {
    const order = buildOrder({ placedAt: createInstant("19:10") });

    expect(hasAcceptanceTimedOut(order, 30, createDate("19:39"))).toBe(false);
  });

  test("is false for an accepted order", () => {
    expect(hasAcceptanceTimedOut(buildOrder({ status: "accepted" }), 30, createDate("23:00"))).toBe(
      false,
    );
  });
});

describe("findReadyTimeRefusal", () => {
  test.each(["2027-01-15T18:55:00.000Z", "2027-01-18T19:00:00.000Z"])("allows %s", (readyAt) => {
    expect(findReadyTimeRefusal(readyAt, TEST_NOW)).toBeNull();
  });

  test.each(["2027-01-15T18:54:00.000Z", "2027-01-18T19:01:00.000Z"])("refuses %s", (readyAt) => {
    expect(findReadyTimeRefusal(readyAt, TEST_NOW)?.errorCode).toBe("invalid_input");
  });
});
