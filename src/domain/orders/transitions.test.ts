import fc from "fast-check";
import { buildOrder, TEST_NOW } from "../../../dev/testing/builders";
import type { Order } from "./schemas";
import { isOrderTerminated, STATUS_SEQUENCES } from "./status";
import {
  canTransition,
  canUpdateReadyTime,
  findTransitionRefusal,
  getNextStatus,
  getTransitionChanges,
  type Transition,
} from "./transitions";

const ALL_TRANSITIONS: Transition[] = [
  "placed",
  "accepted",
  "preparing",
  "ready",
  "out_for_delivery",
  "completed",
  "superseded",
  "payment_timeout",
  "customer_cancellation",
  "staff_rejection",
  "acceptance_timeout",
  "capture_failure",
  "staff_cancellation",
  "no_show",
];

function listAllowedTransitions(order: Order) {
  return ALL_TRANSITIONS.filter((transition) => canTransition(order, transition));
}

function applyTransition(order: Order, transition: Transition) {
  return { ...order, ...getTransitionChanges(order, transition, TEST_NOW) };
}

describe("the transition table", () => {
  test.each<[Partial<Order>, Transition[]]>([
    [{ placedAt: null }, ["placed", "superseded", "payment_timeout", "customer_cancellation"]],
    [
      { status: "placed" },
      ["accepted", "customer_cancellation", "staff_rejection", "acceptance_timeout"],
    ],
    [
      { status: "accepted", paymentStatus: "authorised" },
      ["capture_failure", "staff_cancellation"],
    ],
    [{ status: "accepted" }, ["preparing", "staff_cancellation"]],
    [{ status: "preparing" }, ["ready", "staff_cancellation"]],
    [{ status: "ready", fulfilment: "collection" }, ["completed", "staff_cancellation", "no_show"]],
    [
      { status: "ready", fulfilment: "delivery" },
      ["out_for_delivery", "staff_cancellation", "no_show"],
    ],
    [{ status: "out_for_delivery" }, ["completed", "staff_cancellation", "no_show"]],
    [{ status: "completed" }, []],
    [{ status: "rejected" }, []],
    [{ status: "cancelled" }, []],
    [{ status: "cancelled", placedAt: null }, []],
  ])("allows an order with %j only %j", (overrides, expectedTransitions) => {
    expect(listAllowedTransitions(buildOrder(overrides))).toEqual(expectedTransitions);
  });

  test("refuses preparing until a card payment is captured", () => {
    const order = buildOrder({ status: "accepted", paymentStatus: "authorised" });

    expect(findTransitionRefusal(order, "preparing")?.errorCode).toBe("payment_not_captured");
  });

  test("names the current status in a refusal", () => {
    expect(findTransitionRefusal(buildOrder({ status: "ready" }), "accepted")).toEqual({
      errorCode: "invalid_transition",
      message: "This order is already ready.",
    });
  });
});

test.each<[Partial<Order>, string | null]>([
  [{ status: "placed" }, null],
  [{ status: "accepted", paymentStatus: "authorised" }, "preparing"],
  [{ status: "ready", fulfilment: "collection" }, "completed"],
  [{ status: "ready", fulfilment: "delivery" }, "out_for_delivery"],
  [{ status: "completed" }, null],
])("getNextStatus of %j is %s", (overrides, expectedStatus) => {
  expect(getNextStatus(buildOrder(overrides))).toBe(expectedStatus);
});

test.each([
  ["placed", false],
  ["accepted", true],
  ["out_for_delivery", true],
  ["completed", false],
  ["cancelled", false],
] as const)("canUpdateReadyTime of a %s order is %s", (status, expected) => {
  expect(canUpdateReadyTime(buildOrder({ status }))).toBe(expected);
});

describe("getTransitionChanges", () => {
  test("sets placedAt on placement", () => {
    expect(applyTransition(buildOrder({ placedAt: null }), "placed").placedAt).toBe(
      TEST_NOW.toISOString(),
    );
  });

  test.each([
    ["staff_rejection", "cash", "cash_due", "released", 0],
    ["no_show", "cash", "cash_due", "released", 0],
    ["no_show", "cash", "paid", "paid", 0],
    ["no_show", "card", "paid", "paid", 0],
    ["staff_cancellation", "cash", "paid", "refunded", 850],
    ["staff_cancellation", "card", "paid", "paid", 850],
    ["staff_cancellation", "card", "authorised", "authorised", 0],
    ["capture_failure", "card", "authorised", "failed", 0],
  ] as const)(
    "%s moves a %s payment from %s to %s with refundedPence=%i",
    (transition, paymentMethod, paymentStatus, expectedStatus, refundedPence) => {
      const order = applyTransition(buildOrder({ paymentMethod, paymentStatus }), transition);

      expect(order).toMatchObject({ paymentStatus: expectedStatus, refundedPence });
    },
  );

  test("refunds nothing when an order with a total of 0 is cancelled", () => {
    const order = buildOrder({ totalPence: 0, paymentStatus: "paid" });

    expect(applyTransition(order, "staff_cancellation").paymentStatus).toBe("paid");
  });
});

describe("after any sequence of attempted transitions", () => {
  const orderArbitrary = fc
    .record({
      fulfilment: fc.constantFrom("collection", "delivery"),
      paymentMethod: fc.constantFrom("cash", "card"),
      refundedPence: fc.nat(849),
      transitions: fc.array(fc.constantFrom(...ALL_TRANSITIONS), { minLength: 60 }),
    })
    .map(({ transitions, ...overrides }) =>
      transitions.reduce(
        (order, transition) =>
          canTransition(order, transition) ? applyTransition(order, transition) : order,
        buildOrder({ ...overrides, paymentStatus: "paid" }),
      ),
    );

  function assertForAllOrders(assertOrder: (order: Order) => void) {
    fc.assert(fc.property(orderArbitrary, assertOrder), { seed: 20270115, numRuns: 1000 });
  }

  test("the statuses before any termination follow the fulfilment's sequence", () => {
    assertForAllOrders((order) => {
      const statuses = order.statusHistory.map(({ status }) => status);
      const forwardStatuses = isOrderTerminated(order) ? statuses.slice(0, -1) : statuses;

      expect(forwardStatuses).toEqual(
        STATUS_SEQUENCES[order.fulfilment].slice(0, forwardStatuses.length),
      );
    });
  });

  test("an order has a terminationCause exactly when it is terminated", () => {
    assertForAllOrders((order) => {
      expect(order.terminationCause !== null).toBe(isOrderTerminated(order));
    });
  });

  test("a paid order is fully refunded exactly when it is terminated other than as a no-show", () => {
    assertForAllOrders((order) => {
      const isRefundDue = isOrderTerminated(order) && order.terminationCause !== "no_show";

      expect(order.refundedPence === order.totalPence).toBe(isRefundDue);
    });
  });

  test("only a completed or terminated order has no further transition", () => {
    assertForAllOrders((order) => {
      const isFinal = order.status === "completed" || isOrderTerminated(order);

      expect(listAllowedTransitions(order).length === 0).toBe(isFinal);
    });
  });
});
