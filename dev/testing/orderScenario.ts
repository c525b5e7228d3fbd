import { getNextStatus, suggestReadyAt, type Order, type OrderStatus } from "@/domain/orders";
import { readOrder } from "../../functions/src/orders/orderStore";
import type { StoredOrder } from "../../functions/src/orders/storedOrder";
import type { EmulatorUser } from "../emulatorClients";
import type { BankResponse } from "../functions/payments/fakePaymentGateway";
import type { LedgerEntry } from "../functions/payments/ledger";
import { DEMO_CATEGORIES, DEMO_DEALS } from "../seed/demoShop";
import { buildSettings } from "./builders";
import { buildOrderRequest, type OrderOverrides } from "./demoOrders";
import { listLedgerDiscrepancies } from "./ledgerAudit";
import { placeTestOrder } from "./orderSetup";
import type { TestBackend } from "./testBackend";

type OrderScenario = {
  customer: EmulatorUser;
  /** A manager, who can make every staff call. */
  staff: EmulatorUser;
  placeOrder(overrides?: OrderOverrides): Promise<Order>;
  /** Places a card order and stops before the payment page. */
  placeUnpaidOrder(overrides?: OrderOverrides): Promise<Order>;
  submitPayment(order: Order, bankResponse?: BankResponse): Promise<void>;
  acceptOrder(order: Order): Promise<Order>;
  /** Places and accepts an order, and advances it to `status`. */
  createOrderInStatus(status: OrderStatus, overrides?: OrderOverrides): Promise<Order>;
  readOrder(order: Order): Promise<StoredOrder | null>;
  readLedgerEntry(order: Order): Promise<LedgerEntry | null>;
  expectLedgerToMatchOrders(): Promise<void>;
};

/** Registers a Jest hook that gives each test the demo shop, a customer and a member of staff. */
export function setUpOrderScenario(backend: TestBackend): OrderScenario {
  const customer = {} as EmulatorUser;
  const staff = {} as EmulatorUser;
  beforeEach(async () => {
    await backend.seed({
      settings: buildSettings(),
      categories: DEMO_CATEGORIES,
      deals: DEMO_DEALS,
    });
    Object.assign(customer, await backend.createUser("customer"));
    Object.assign(staff, await backend.createUser("manager"));
  });

  function acceptOrder(order: Order): Promise<Order> {
    // Derived from the order, not the clock, so that a repeated call has the same input.
    const readyAt = suggestReadyAt(order, new Date(order.createdAt)).toISOString();
    return staff.api.call("acceptOrder", {
      orderId: order.id,
      readyAt,
      allergiesAcknowledged: true,
    });
  }

  return {
    customer,
    staff,
    acceptOrder,
    placeOrder: (overrides) => placeTestOrder(backend, customer, overrides),
    async placeUnpaidOrder(overrides) {
      const request = await buildOrderRequest(customer.api, {
        paymentMethod: "card",
        ...overrides,
      });
      return (await customer.api.call("placeOrder", request)).order;
    },
    submitPayment: ({ paymentRef }, bankResponse = "authorise") =>
      backend.paymentGateway.submitPayment(String(paymentRef), bankResponse),
    async createOrderInStatus(targetStatus, overrides) {
      let order = await acceptOrder(await placeTestOrder(backend, customer, overrides));
      while (order.status !== targetStatus) {
        const status = getNextStatus(order);
        if (!status) throw new Error(`Status is not reachable: targetStatus=${targetStatus}`);
        order = await staff.api.call("setStatus", { orderId: order.id, status });
      }
      return order;
    },
    readOrder: ({ id }) => readOrder(backend.firestore, id),
    readLedgerEntry: ({ paymentRef }) => backend.paymentGateway.readLedgerEntry(String(paymentRef)),
    async expectLedgerToMatchOrders() {
      expect(await listLedgerDiscrepancies(backend)).toEqual([]);
    },
  };
}
