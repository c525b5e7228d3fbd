import * as logger from "firebase-functions/logger";
import { format } from "node:util";
import { DEMO_CATEGORIES } from "../../../dev/seed/demoShop";
import { buildSettings } from "../../../dev/testing/builders";
import { buildOrderRequest } from "../../../dev/testing/demoOrders";
import { placeTestOrder } from "../../../dev/testing/orderSetup";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";

jest.mock("firebase-functions/logger");

const backend = setUpTestBackend();
let customer;
let staff;

async function createUserWithDevice(role) {
  const user = { ...(await backend.createUser(role)), token: `${role}-token` };
  await user.api.call("registerPushToken", { platform: "ios", token: user.token });
  return user;
}

beforeEach(async () => {
  await backend.seed({ settings: buildSettings(), categories: DEMO_CATEGORIES });
  [customer, staff] = await Promise.all(["customer", "staff"].map(createUserWithDevice));
});

const listMessages = ({ token }) => backend.pushSender.listMessages(token);
const listTitles = async (user) => (await listMessages(user)).map(({ title }) => title);
const failCall = () => Promise.reject(new Error("Service unavailable"));

async function placeAcceptedOrder(overrides) {
  const { id: orderId } = await placeTestOrder(backend, customer, overrides);
  return staff.api.call("acceptOrder", {
    orderId,
    readyAt: "2027-01-15T19:25:00.000Z",
    allergiesAcknowledged: false,
  });
}

describe("a customer", () => {
  test("gets one message for each status change", async () => {
    const { id: orderId, number } = await placeAcceptedOrder({
      fulfilment: "delivery",
      paymentMethod: "card",
    });
    for (const status of ["preparing", "ready", "out_for_delivery", "completed"]) {
      await staff.api.call("setStatus", { orderId, status });
    }

    expect(await listTitles(customer)).toEqual(
      ["accepted", "preparing", "ready", "out for delivery", "delivered"].map(
        (label) => `Order ${number}: ${label}`,
      ),
    );
  });

  test("gets the ETA and a link to the order on acceptance", async () => {
    const order = await placeAcceptedOrder();

    expect(await listMessages(customer)).toMatchObject([
      {
        body: expect.stringContaining("Ready around 19:25"),
        target: { audience: "customer", orderId: order.id },
      },
    ]);
  });

  test("gets one receipt by email on acceptance", async () => {
    const order = await placeAcceptedOrder({ paymentMethod: "card" });

    expect(backend.mailer.sentMails).toMatchObject([
      { to: customer.email, subject: `Your Lantern Lane receipt for order ${order.number}` },
    ]);
  });

  test("is notified of an acceptance only once the card payment is captured", async () => {
    const { paymentGateway, mailer } = backend;
    backend.overrideDependencies({
      paymentGateway: { ...paymentGateway, capturePayment: failCall },
    });
    await placeAcceptedOrder({ paymentMethod: "card" });
    expect([...(await listMessages(customer)), ...mailer.sentMails]).toEqual([]);

    backend.overrideDependencies({ paymentGateway });
    await backend.reconcileOrders();

    expect(await listMessages(customer)).toHaveLength(1);
    expect(mailer.sentMails).toHaveLength(1);
  });

  test("is notified of a cancellation and its refund in one message", async () => {
    const order = await placeAcceptedOrder({ paymentMethod: "card" });

    await staff.api.call("cancelAcceptedOrder", { orderId: order.id, reason: "Power cut." });

    expect((await listMessages(customer)).slice(1)).toMatchObject([
      {
        title: `Order ${order.number}: cancelled`,
        body: expect.stringContaining("refunding £18.60"),
      },
    ]);
  });

  test("with notifications off gets only the receipt", async () => {
    await customer.api.call("updateProfile", { notificationsEnabled: false });

    await placeAcceptedOrder();

    expect(await listMessages(customer)).toEqual([]);
    expect(backend.mailer.sentMails).toHaveLength(1);
  });
});

describe("staff", () => {
  test("get a link to a new order", async () => {
    const order = await placeTestOrder(backend, customer);

    expect(await listMessages(staff)).toMatchObject([
      { target: { audience: "staff", orderId: order.id } },
    ]);
  });

  test("are notified once of a card order and once of its cancellation", async () => {
    const { id: orderId, number } = await placeTestOrder(backend, customer, {
      paymentMethod: "card",
    });

    await customer.api.call("cancelOrder", { orderId });

    expect(await listTitles(staff)).toEqual([`New order ${number}`, `Order ${number} cancelled`]);
  });

  test("are not notified of an unpaid order", async () => {
    await customer.api.call(
      "placeOrder",
      await buildOrderRequest(customer.api, { paymentMethod: "card" }),
    );

    expect(await listMessages(staff)).toEqual([]);
  });

  test("get no message after their role is removed", async () => {
    const manager = await createUserWithDevice("manager");
    await manager.api.call("removeRole", { email: staff.email });

    await placeTestOrder(backend, customer);

    expect(await listMessages(staff)).toEqual([]);
    expect(await listMessages(manager)).toHaveLength(1);
  });
});

describe("a failing service", () => {
  test.each([
    ["fails", failCall],
    ["never answers", () => new Promise(() => undefined)],
  ])("does not block an acceptance when the push service %s", async (_description, send) => {
    backend.overrideDependencies({ pushSender: { send } });

    expect(await placeAcceptedOrder()).toMatchObject({ status: "accepted" });
  });

  test("is logged without the recipient's address", async () => {
    const sendMail = ({ to }) => Promise.reject(new Error(`550 <${to}>: Mailbox not found`));
    backend.overrideDependencies({ mailer: { sendMail } });

    await placeAcceptedOrder();

    expect(format(...logger.error.mock.lastCall)).toContain("550 <[email]>");
  });

  test("does not block the push message when the mail server fails", async () => {
    backend.overrideDependencies({ mailer: { sendMail: failCall } });

    await placeAcceptedOrder();

    expect(await listMessages(customer)).toHaveLength(1);
  });
});
