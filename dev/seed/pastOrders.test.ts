import { buildSettings, TEST_NOW } from "../testing/builders";
import { placeTestOrder } from "../testing/orderSetup";
import { setUpTestBackend } from "../testing/setUpTestBackend";
import { DEMO_CATEGORIES } from "./demoShop";
import { seedPastOrders } from "./pastOrders";

const backend = setUpTestBackend();
let customer;
let manager;

beforeEach(async () => {
  const settings = buildSettings();
  customer = await backend.createUser("customer");
  manager = await backend.createUser("manager");
  await backend.seed({ settings, categories: DEMO_CATEGORIES });
  await seedPastOrders(backend.firestore, {
    settings,
    now: TEST_NOW,
    customerUserId: customer.userId,
  });
});

test("seeds revenue on every past day of the month", async () => {
  const { buckets } = await manager.api.call("getSalesReport", { dayCount: 30 });

  expect(
    buckets.filter(({ isCurrent, revenuePence }) => !isCurrent && revenuePence > 0),
  ).toHaveLength(29);
});

test("gives the test customer completed orders", async () => {
  const { orders } = await customer.api.call("listPastOrders", { beforeNumber: null });

  expect(orders.map(({ status }) => status)).toEqual(["completed", "completed", "completed"]);
});

test("numbers a new order after the seeded ones", async () => {
  const { orders } = await manager.api.call("listOrderHistory", {
    beforeNumber: null,
    orderNumber: null,
  });

  const order = await placeTestOrder(backend, customer);

  expect(order.number).toBeGreaterThan(orders[0].number);
});
