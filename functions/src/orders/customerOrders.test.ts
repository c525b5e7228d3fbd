import { buildDemoLine } from "../../../dev/testing/demoOrders";
import { setUpOrderScenario } from "../../../dev/testing/orderScenario";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";
import { anonymiseOrders, hasOrderInProgress } from "./customerOrders";

const backend = setUpTestBackend();
const scenario = setUpOrderScenario(backend);
const { customer, staff } = scenario;

describe("hasOrderInProgress", () => {
  function checkOrderInProgress() {
    const { firestore } = backend;
    return firestore.runTransaction((transaction) =>
      hasOrderInProgress(firestore, customer.userId, transaction),
    );
  }

  test("is true for a placed order", async () => {
    await scenario.placeOrder();

    expect(await checkOrderInProgress()).toBe(true);
  });

  test("is false for an order that awaits payment", async () => {
    await scenario.placeUnpaidOrder();

    expect(await checkOrderInProgress()).toBe(false);
  });
});

describe("anonymiseOrders", () => {
  const WITH_DEAL = { lines: [buildDemoLine("Har Gau", 5)], dealCode: "WELCOME5" };

  async function listRedeemedDealIds() {
    return (await customer.api.call("getDeals", { dealCode: null })).redeemedDealIds;
  }

  test("removes every personal field", async () => {
    const order = await scenario.placeOrder({
      contactName: "Samira",
      fulfilment: "delivery",
      lines: [{ ...buildDemoLine("Har Gau", 3), note: "For Samira" }],
      allergies: ["lupin"],
    });
    await staff.api.call("rejectOrder", { orderId: order.id, reason: "Sorry, Samira" });

    await anonymiseOrders(backend, customer.userId);

    const personalData = new RegExp(`${customer.userId}|Samira|7700900123|Mill Lane|LW1 2AB|lupin`);
    expect(JSON.stringify(await scenario.readOrder(order))).not.toMatch(personalData);
  });

  test("releases an authorisation that was never confirmed", async () => {
    const order = await scenario.placeUnpaidOrder();
    await scenario.submitPayment(order);

    await anonymiseOrders(backend, customer.userId);

    expect(await scenario.readLedgerEntry(order)).toMatchObject({ state: "released" });
  });

  test("restores the deal of an order that was paid after the deletion started", async () => {
    await scenario.placeOrder({ ...WITH_DEAL, paymentMethod: "card" });

    await anonymiseOrders(backend, customer.userId);

    expect(await listRedeemedDealIds()).toEqual([]);
  });

  test("refuses an order that was accepted after the deletion started", async () => {
    await scenario.createOrderInStatus("accepted", { paymentMethod: "card" });

    await expect(anonymiseOrders(backend, customer.userId)).rejects.toMatchObject({
      errorCode: "order_in_progress",
    });
  });

  test("keeps the redemption of a one-per-customer deal", async () => {
    const { dealId } = await scenario.createOrderInStatus("completed", WITH_DEAL);

    await anonymiseOrders(backend, customer.userId);

    expect(await listRedeemedDealIds()).toEqual([dealId]);
  });
});
