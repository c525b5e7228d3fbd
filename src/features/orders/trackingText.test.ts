import { addMinutes } from "@/domain/schedule";
import { TEST_NOW } from "../../../dev/testing/builders";
import { DELIVERY_FIELDS } from "../../../dev/testing/boardOrders";
import { buildTrackedOrder } from "../../../dev/testing/trackedOrders";
import { describeDelay, getTrackingHeadline } from "./trackingText";

const TIMEZONE = "Europe/London";
const TOMORROW_SLOT = "2027-01-16T19:30:00.000Z";

function formatHeadline(order, now = TEST_NOW) {
  const { label, figure } = getTrackingHeadline(order, now, TIMEZONE);
  return `${label} ${figure}`;
}

describe("getTrackingHeadline", () => {
  test.each([
    ["Usually ready in 20 min", buildTrackedOrder("placed")],
    ["Usually arrives in 35 min", buildTrackedOrder("placed", DELIVERY_FIELDS)],
    ["Tomorrow, requested for 19:30", buildTrackedOrder("placed", { scheduledFor: TOMORROW_SLOT })],
    ["Ready around 19:22", buildTrackedOrder("accepted")],
    ["Arriving around 19:37", buildTrackedOrder("ready", DELIVERY_FIELDS)],
    ["At the counter, ask for No. 142", buildTrackedOrder("ready")],
    ["Collected at 19:12", buildTrackedOrder("completed")],
    ["Delivered at 19:15", buildTrackedOrder("completed", DELIVERY_FIELDS)],
  ])("returns %s", (expectedHeadline, order) => {
    expect(formatHeadline(order)).toBe(expectedHeadline);
  });

  test("gives no ETA before a card payment is captured", () => {
    expect(formatHeadline(buildTrackedOrder("accepted", { paymentStatus: "authorised" }))).toBe(
      "Usually ready in 20 min",
    );
  });

  test("names no day for an ETA just after midnight", () => {
    const order = buildTrackedOrder("accepted", { readyAt: "2027-01-16T00:10:00.000Z" });

    expect(formatHeadline(order, new Date("2027-01-15T23:50:00.000Z"))).toBe("Ready around 00:10");
  });
});

describe("describeDelay", () => {
  const describeDelayAfter = (order, minuteCount) =>
    describeDelay(order, addMinutes(TEST_NOW, minuteCount), TIMEZONE);

  test("names the first ETA after the ready time moves later", () => {
    const order = buildTrackedOrder("preparing", {
      ...DELIVERY_FIELDS,
      originalReadyAt: "2027-01-15T19:10:00.000Z",
    });

    expect(describeDelayAfter(order, 5).message).toBe("We first said 19:25.");
  });

  test("ignores a ready time that moved earlier", () => {
    const order = buildTrackedOrder("preparing", { originalReadyAt: "2027-01-15T19:40:00.000Z" });

    expect(describeDelayAfter(order, 5)).toBeNull();
  });

  test("apologises from 5 minutes after the ETA", () => {
    const order = buildTrackedOrder("preparing");

    expect(describeDelayAfter(order, 26)).toBeNull();
    expect(describeDelayAfter(order, 27).title).toBe("Sorry for the wait.");
  });

  test("ignores food that is waiting to be collected", () => {
    expect(describeDelayAfter(buildTrackedOrder("ready"), 60)).toBeNull();
  });

  test("reports an ASAP order that is still placed after 10 minutes", () => {
    expect(describeDelayAfter(buildTrackedOrder("placed"), 10).title).toBe(
      "We haven't answered yet.",
    );
  });

  test("ignores a scheduled order that is still placed", () => {
    expect(
      describeDelayAfter(buildTrackedOrder("placed", { scheduledFor: TOMORROW_SLOT }), 60),
    ).toBeNull();
  });
});
