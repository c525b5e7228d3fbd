import { screen } from "@testing-library/react-native";
import {
  buildCardFields,
  buildFailedRefundOrder,
  buildOrderInStatus,
} from "../../../dev/testing/boardOrders";
import { renderBoard } from "../../../dev/testing/renderBoard";
import { advanceTime, fillField, pressControl } from "../../../dev/testing/screenActions";
import { REPAYMENT_POLL_INTERVAL_MS } from "./orderQueries";

const REPAID_FIELDS = { paymentStatus: "refunded", owedPence: 0, hasFailedRepayment: false };

describe("the board", () => {
  test("names every order with money owed", async () => {
    await renderBoard([1, 2, 3].map((number) => buildFailedRefundOrder({ number })));

    expect(screen.getByText("We still owe £8.50 on order 1. Also on 2, 3.")).toBeOnTheScreen();
  });

  test("counts the other orders when there are more than five", async () => {
    await renderBoard(Array.from({ length: 7 }, (_, number) => buildFailedRefundOrder({ number })));

    expect(screen.getByText(/Also on 6 others/)).toBeOnTheScreen();
  });

  test("removes the notice when the refund succeeds", async () => {
    const order = buildFailedRefundOrder();
    const { changeOrder } = await renderBoard([order]);

    changeOrder(order.id, REPAID_FIELDS);
    await advanceTime(REPAYMENT_POLL_INTERVAL_MS);

    expect(screen.queryByText(/We still owe/)).toBeNull();
  });
});

describe("the order's screen", () => {
  function renderDetail(order, options) {
    return renderBoard([order], { url: `/staff/order/${order.id}`, ...options });
  }

  test("does not show a failed refund as refunded", async () => {
    await renderDetail(buildFailedRefundOrder());

    expect(screen.getByText(/£8.50 hasn't gone back/)).toBeOnTheScreen();
    expect(screen.queryByText("Refunded")).toBeNull();
  });

  test("shows the refund once it succeeds", async () => {
    const order = buildFailedRefundOrder();
    const { changeOrder } = await renderDetail(order);

    changeOrder(order.id, REPAID_FIELDS);
    await advanceTime(REPAYMENT_POLL_INTERVAL_MS);

    expect(screen.getByText("−£8.50")).toBeOnTheScreen();
  });

  test("stops showing an unplaced order once it is released", async () => {
    const order = buildFailedRefundOrder({ placedAt: null });
    const { ordersById } = await renderDetail(order);

    ordersById.delete(order.id);
    await advanceTime(REPAYMENT_POLL_INTERVAL_MS);

    expect(screen.getByText("We can't find that order.")).toBeOnTheScreen();
  });

  test("tells a manager when their refund has not gone through", async () => {
    const order = buildOrderInStatus("completed", buildCardFields("paid"));
    const refundOrder = () => ({ ...order, refundedPence: 200, owedPence: 200 });
    await renderDetail(order, { role: "manager", handlers: { refundOrder } });

    await pressControl("Give a refund");
    await fillField("Amount to refund", "2.00");
    await pressControl("Refund £2.00");

    expect(await screen.findByText(/£2.00 hasn't gone back yet/)).toBeOnTheScreen();
  });
});
