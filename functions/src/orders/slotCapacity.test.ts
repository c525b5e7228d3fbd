import { randomUUID } from "node:crypto";
import { buildSettings } from "../../../dev/testing/builders";
import { buildOrderRequest } from "../../../dev/testing/demoOrders";
import { listOutcomes } from "../../../dev/testing/listOutcomes";
import { setUpOrderScenario } from "../../../dev/testing/orderScenario";
import { placeTestOrder } from "../../../dev/testing/orderSetup";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";

const backend = setUpTestBackend();
const scenario = setUpOrderScenario(backend);
const { customer, staff } = scenario;
const scheduledFor = "2027-01-15T21:00:00.000Z";

beforeEach(() => backend.seed({ settings: buildSettings({ maxOrdersPerSlot: 1 }) }));

test("lists a slot that has reached its capacity", async () => {
  await scenario.placeOrder({ scheduledFor });

  expect(await backend.api.call("listFullSlots", {})).toEqual([scheduledFor]);
});

test.each([2, null])(
  "lists no slot with one order when maxOrdersPerSlot=%s",
  async (maxOrdersPerSlot) => {
    await backend.seed({ settings: buildSettings({ maxOrdersPerSlot }) });
    await scenario.placeOrder({ scheduledFor });

    expect(await backend.api.call("listFullSlots", {})).toEqual([]);
  },
);

test("keeps concurrent orders within the capacity", async () => {
  await backend.seed({ settings: buildSettings({ maxOrdersPerSlot: 2 }) });
  const users = [customer, staff, await backend.createUser("customer")];
  const request = await buildOrderRequest(backend.api, { scheduledFor });

  const calls = users.map(({ api }) =>
    api.call("placeOrder", { ...request, orderId: randomUUID() }),
  );

  expect(await listOutcomes(calls)).toEqual(["slot_full", "success", "success"]);
});

test("reserves the slot while a customer pays", async () => {
  await scenario.placeUnpaidOrder({ scheduledFor });

  await expect(placeTestOrder(backend, staff, { scheduledFor })).rejects.toMatchObject({
    errorCode: "slot_full",
  });
});

test("does not list a slot as full to the customer whose unpaid order fills it", async () => {
  await scenario.placeUnpaidOrder({ scheduledFor });

  expect(await customer.api.call("listFullSlots", {})).toEqual([]);
});

test("passes the slot from a superseded order to its replacement", async () => {
  await scenario.placeUnpaidOrder({ scheduledFor });

  expect(await scenario.placeOrder({ scheduledFor })).toMatchObject({ scheduledFor });
});

test("frees the slot of a rejected order", async () => {
  const { id: orderId } = await scenario.placeOrder({ scheduledFor });

  await staff.api.call("rejectOrder", { orderId, reason: "Too busy" });

  expect(await backend.api.call("listFullSlots", {})).toEqual([]);
});

test("frees the slot of an expired order", async () => {
  await scenario.placeUnpaidOrder({ scheduledFor });
  backend.clock.advanceMinutes(30);

  await backend.reconcileOrders();

  expect(await backend.api.call("listFullSlots", {})).toEqual([]);
});
