import { ApiError, type ErrorCode } from "@/domain/api";
import { priceBasket } from "@/domain/pricing";
import { addMinutes } from "@/domain/schedule";
import { loadOrderAttempt, saveOrderAttempt, type OrderAttempt } from "@/stores";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { buildOrder, TEST_NOW } from "../../../../dev/testing/builders";
import { createFakeApiClient } from "../../../../dev/testing/fakes/apiClient";
import { buildBasket, buildPricingContext } from "../../../../dev/testing/pricingBuilders";
import { createAttemptInput } from "../attemptInput";
import { resolveAttempt, startAttempt } from "./orderAttemptFlow";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));

const userId = "user-1";
const placedOrder = buildOrder();
const pendingOrder = buildOrder({ placedAt: null, paymentStatus: "pending" });

const placeOrder = jest.fn();
const confirmPayment = jest.fn();
const openPaymentPage = jest.fn();
const context = {
  api: createFakeApiClient({ placeOrder, confirmPayment }),
  paymentBrowser: { openPaymentPage },
  userId,
  getNow: () => TEST_NOW,
  onPlaced: jest.fn(),
};

function buildInput() {
  const basket = buildBasket();
  return createAttemptInput(basket, priceBasket(basket, buildPricingContext()), {
    contactName: "Sam",
    phone: "+447700900123",
    address: null,
    scheduledFor: null,
    paymentMethod: "card",
    allergies: [],
    allergyConflictsConfirmed: false,
  });
}

function storeAttempt(phase: OrderAttempt["phase"], ageMinutes = 0) {
  const sentAt = addMinutes(TEST_NOW, -ageMinutes).toISOString();
  return saveOrderAttempt({ ...buildInput(), userId, phase, sentAt });
}

function createError(errorCode: ErrorCode) {
  return new ApiError(errorCode, errorCode);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  placeOrder.mockReset().mockResolvedValue({ order: placedOrder, paymentUrl: null });
  confirmPayment.mockReset().mockResolvedValue({ order: placedOrder, wasDeclined: false });
});

test("sends nothing when the attempt cannot be stored", async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("Disk full"));

  await expect(startAttempt(context, buildInput())).rejects.toThrow("Disk full");

  expect(placeOrder).not.toHaveBeenCalled();
});

test("deletes the attempt once the order is placed", async () => {
  expect(await startAttempt(context, buildInput())).toBe("placed");
  expect(await loadOrderAttempt(userId)).toBeNull();
});

test.each(["timeout", "unreachable", "internal", "unauthenticated"] as const)(
  "keeps the request after the error %s",
  async (errorCode) => {
    const input = buildInput();
    placeOrder.mockRejectedValue(createError(errorCode));

    await expect(startAttempt(context, input)).rejects.toThrow(errorCode);

    expect(await loadOrderAttempt(userId)).toMatchObject({ ...input, phase: "sent" });
  },
);

test("deletes the attempt after a refusal", async () => {
  placeOrder.mockRejectedValue(createError("slot_full"));

  await expect(startAttempt(context, buildInput())).rejects.toThrow("slot_full");

  expect(await loadOrderAttempt(userId)).toBeNull();
});

test("resends an unresolved request instead of a new one", async () => {
  const { request } = await storeAttempt("sent", 4);

  await startAttempt(context, buildInput());

  expect(placeOrder.mock.calls).toEqual([[request]]);
});

test("does not create the order of an old attempt that never reached the server", async () => {
  confirmPayment.mockRejectedValue(createError("not_found"));

  expect(await resolveAttempt(context, await storeAttempt("sent", 180))).toBe("not_placed");
  expect(placeOrder).not.toHaveBeenCalled();
});

test("finds the order of an old attempt that reached the server", async () => {
  expect(await resolveAttempt(context, await storeAttempt("sent", 180))).toBe("placed");
});

test("sends no second order when an unpaid attempt was authorised late", async () => {
  await storeAttempt("unpaid");

  expect(await startAttempt(context, buildInput())).toBe("placed");
  expect(placeOrder).not.toHaveBeenCalled();
});

test("sends a new order while the gateway cannot report on the previous one", async () => {
  const input = buildInput();
  await storeAttempt("unpaid");
  confirmPayment.mockRejectedValue(createError("payment_gateway_unavailable"));

  await startAttempt(context, input);

  expect(placeOrder.mock.calls).toEqual([[input.request]]);
});

describe("after the payment page", () => {
  beforeEach(() => {
    placeOrder.mockResolvedValue({ order: pendingOrder, paymentUrl: "https://pay.test/1" });
  });

  test.each([
    ["placed", { order: placedOrder, wasDeclined: false }],
    ["declined", { order: pendingOrder, wasDeclined: true }],
    ["payment_incomplete", { order: pendingOrder, wasDeclined: false }],
    ["not_placed", { order: { ...pendingOrder, status: "cancelled" }, wasDeclined: false }],
  ])("takes the outcome %s from the server", async (expectedOutcome, confirmation) => {
    confirmPayment.mockResolvedValue(confirmation);

    expect(await startAttempt(context, buildInput())).toBe(expectedOutcome);
  });

  test("keeps the attempt when confirmPayment times out", async () => {
    confirmPayment.mockRejectedValue(createError("timeout"));

    await expect(startAttempt(context, buildInput())).rejects.toThrow("timeout");

    expect(await loadOrderAttempt(userId)).toMatchObject({ phase: "paying" });
  });
});

test("deletes an attempt that another account loads", async () => {
  await storeAttempt("sent");

  expect(await loadOrderAttempt("user-2")).toBeNull();
  expect(await loadOrderAttempt(userId)).toBeNull();
});
