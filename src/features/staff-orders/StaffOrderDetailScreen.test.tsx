import { ApiError } from "@/domain/api";
import { screen } from "@testing-library/react-native";
import {
  buildCardFields,
  buildOrderInStatus,
  DELIVERY_FIELDS,
  getTestInstant,
} from "../../../dev/testing/boardOrders";
import { renderBoard } from "../../../dev/testing/renderBoard";
import { advanceTime, fillField, pressControl } from "../../../dev/testing/screenActions";
import { DOUBLE_TAP_INTERVAL_MS } from "./hooks/useOrderMutation";

async function renderDetail(order, options) {
  const board = await renderBoard([order], { url: `/staff/order/${order.id}`, ...options });
  return { ...board, getServerOrder: () => board.ordersById.get(order.id) };
}

test("enables Accept only once the allergies are acknowledged", async () => {
  await renderDetail(buildOrderInStatus("placed", { allergies: ["peanuts"] }));
  expect(screen.getByRole("button", { name: "Accept order" })).toBeDisabled();

  await pressControl("I've read this and told the kitchen", "checkbox");

  expect(screen.getByRole("button", { name: "Accept order" })).toBeEnabled();
});

test("accepts with a ready time chosen from the chips", async () => {
  const { getServerOrder } = await renderDetail(buildOrderInStatus("placed"));

  await pressControl("45 min", "radio");
  await pressControl("Accept order");

  expect(getServerOrder().readyAt).toMatch("T19:45");
});

test("accepts with a typed ready time", async () => {
  const { getServerOrder } = await renderDetail(buildOrderInStatus("placed"));

  await pressControl("Other", "radio");
  await fillField("Minutes from now", "75");
  await pressControl("Accept order");

  expect(getServerOrder().readyAt).toMatch("T20:15");
});

test("suggests the ready time that meets a delivery slot", async () => {
  await renderDetail(
    buildOrderInStatus("placed", { ...DELIVERY_FIELDS, scheduledFor: getTestInstant(120) }),
  );

  expect(screen.getByText("Ready 20:45 · arrives 21:00")).toBeOnTheScreen();
});

test("rejects with a common reason", async () => {
  const { getServerOrder } = await renderDetail(buildOrderInStatus("placed"));

  await pressControl("Reject");
  await pressControl("We're too busy", "radio");
  await pressControl("Reject order");

  expect(getServerOrder()).toMatchObject({ status: "rejected", rejectReason: "We're too busy" });
});

test("requires a reason to reject", async () => {
  await renderDetail(buildOrderInStatus("placed"));

  await pressControl("Reject");
  await pressControl("Reject order");

  expect(screen.getByText("Give a reason.")).toBeOnTheScreen();
});

test("follows an order that another device finishes", async () => {
  const order = buildOrderInStatus("placed");
  const { changeOrder } = await renderDetail(order);

  changeOrder(order.id, { status: "rejected", terminationCause: "staff_rejection" });
  await advanceTime(5000);

  expect(screen.getByText("The shop rejected it.")).toBeOnTheScreen();
});

test("adds a delay to the current ready time", async () => {
  const { getServerOrder } = await renderDetail(
    buildOrderInStatus("preparing", { readyAt: getTestInstant(10) }),
  );

  await pressControl("Running late");
  await pressControl("+15 min", "radio");
  await pressControl("Update the time");

  expect(getServerOrder().readyAt).toBe(getTestInstant(25));
});

test("adds only the chosen delay to a dispatched order", async () => {
  const { getServerOrder } = await renderDetail(
    buildOrderInStatus("out_for_delivery", { ...DELIVERY_FIELDS, readyAt: getTestInstant(-12) }),
  );

  await pressControl("Running late");
  await pressControl("+5 min", "radio");
  await pressControl("Update the time");

  expect(getServerOrder().readyAt).toBe(getTestInstant(-7));
});

test("sounds no alert on the device that cancels an order", async () => {
  const { alertPlayer } = await renderDetail(
    buildOrderInStatus("preparing", buildCardFields("paid")),
  );

  await pressControl("Cancel order");
  await pressControl("A dish has sold out", "radio");
  await pressControl("Cancel and refund £8.50");

  await screen.findByText("Order 142 cancelled");
  expect(alertPlayer.playedSounds).toEqual([]);
});

test("marks a no-show after confirmation", async () => {
  const { getServerOrder } = await renderDetail(buildOrderInStatus("ready"));

  await pressControl("No-show");
  await pressControl("Mark as no-show");

  expect(getServerOrder().terminationCause).toBe("no_show");
});

describe("kitchen ticket", () => {
  test("goes to the printer", async () => {
    const { printer } = await renderDetail(buildOrderInStatus("accepted"));

    await pressControl("Print kitchen ticket");

    expect(printer.printedDocuments).toEqual([expect.stringContaining("#142")]);
  });

  test("is not offered before a card order is paid", async () => {
    await renderDetail(buildOrderInStatus("accepted", buildCardFields("authorised")));

    expect(screen.getByText("Order 142")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Print kitchen ticket")).toBeNull();
  });

  test("reports a printer failure", async () => {
    const { printer } = await renderDetail(buildOrderInStatus("accepted"));
    jest.spyOn(printer, "printHtml").mockRejectedValue(new Error("Print job failed"));

    await pressControl("Print kitchen ticket");

    expect(screen.getByText(/The ticket didn't print/)).toBeOnTheScreen();
  });
});

describe("refund", () => {
  async function renderPaidOrder(role = "manager") {
    const order = buildOrderInStatus("completed", buildCardFields("paid"));
    const refundOrder = jest.fn(() => order);
    await renderDetail(order, { role, handlers: { refundOrder } });
    return refundOrder;
  }

  async function submitRefund(amount) {
    await pressControl("Give a refund");
    await fillField("Amount to refund", amount);
    await pressControl(`Refund £${amount}`);
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  }

  test("is not offered to staff", async () => {
    await renderPaidOrder("staff");

    expect(screen.getByText("Paid by card")).toBeOnTheScreen();
    expect(screen.queryByText("Give a refund")).toBeNull();
  });

  test("is limited to the amount paid", async () => {
    await renderPaidOrder();

    await submitRefund("8.51");

    expect(screen.getByText("You can refund at most £8.50 on this order.")).toBeOnTheScreen();
  });

  test("keeps its refundId for a retry, even in a reopened form", async () => {
    const refundOrder = await renderPaidOrder();
    refundOrder.mockRejectedValueOnce(new ApiError("timeout", "Too slow."));

    await submitRefund("2.00");
    await pressControl("Close");
    await submitRefund("2.00");

    const [[firstInput], [secondInput]] = refundOrder.mock.calls;
    expect(secondInput).toEqual(firstInput);
  });

  test("says when a retry refunded nothing more", async () => {
    const order = buildOrderInStatus("completed", {
      ...buildCardFields("paid"),
      refundedPence: 200,
    });
    await renderDetail(order, { role: "manager", handlers: { refundOrder: () => order } });

    await submitRefund("2.00");

    expect(screen.getByText(/The total refunded is still £2.00/)).toBeOnTheScreen();
  });

  test("has a new refundId after a success", async () => {
    const refundOrder = await renderPaidOrder();

    await submitRefund("2.00");
    await submitRefund("2.00");

    const [[firstInput], [secondInput]] = refundOrder.mock.calls;
    expect(secondInput.refundId).not.toBe(firstInput.refundId);
  });
});
