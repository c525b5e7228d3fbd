import { setUpOrderScenario } from "../../../dev/testing/orderScenario";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";

jest.mock("firebase-functions/logger");

const backend = setUpTestBackend();
const scenario = setUpOrderScenario(backend);
const { customer, staff } = scenario;

function startMailOutage() {
  const sendMail = () => Promise.reject(new Error("Service unavailable"));
  backend.overrideDependencies({ mailer: { sendMail } });
}

function endMailOutage() {
  backend.overrideDependencies({ mailer: backend.mailer });
}

async function reconcileAfterMinutes(minuteCount: number) {
  backend.clock.advanceMinutes(minuteCount);
  await backend.reconcileOrders();
}

test("does not repeat a receipt that was sent", async () => {
  await scenario.createOrderInStatus("completed");

  await reconcileAfterMinutes(5);

  expect(backend.mailer.sentMails).toHaveLength(1);
});

test("does not repeat a receipt whose first attempt is still in flight", async () => {
  const sendMail = jest.fn(() => new Promise<void>(() => undefined));
  backend.overrideDependencies({ mailer: { sendMail } });
  await scenario.createOrderInStatus("accepted");

  await reconcileAfterMinutes(1);

  expect(sendMail).toHaveBeenCalledTimes(1);
});

describe("a failed receipt", () => {
  test.each(["cash", "card"] as const)("of a %s order is sent once", async (paymentMethod) => {
    startMailOutage();
    await scenario.createOrderInStatus("preparing", { paymentMethod });
    endMailOutage();

    await reconcileAfterMinutes(5);
    await reconcileAfterMinutes(60);

    expect(backend.mailer.sentMails).toMatchObject([{ to: customer.email }]);
  });

  test("is sent by only one of two concurrent runs", async () => {
    startMailOutage();
    await scenario.createOrderInStatus("accepted");
    endMailOutage();
    backend.clock.advanceMinutes(5);

    await Promise.all([backend.reconcileOrders(), backend.reconcileOrders()]);

    expect(backend.mailer.sentMails).toHaveLength(1);
  });

  test("is sent after a failed retry", async () => {
    startMailOutage();
    await scenario.createOrderInStatus("accepted");
    await reconcileAfterMinutes(5);
    endMailOutage();

    await reconcileAfterMinutes(5);

    expect(backend.mailer.sentMails).toHaveLength(1);
  });

  test("is dropped when a retry fails 24 hours after the acceptance", async () => {
    startMailOutage();
    await scenario.createOrderInStatus("accepted");
    await reconcileAfterMinutes(24 * 60);
    endMailOutage();

    await reconcileAfterMinutes(48 * 60);

    expect(backend.mailer.sentMails).toEqual([]);
  });

  test("is dropped when its order is cancelled", async () => {
    startMailOutage();
    const { id: orderId } = await scenario.createOrderInStatus("accepted");
    await staff.api.call("cancelAcceptedOrder", { orderId, reason: "Power cut" });
    endMailOutage();

    await reconcileAfterMinutes(5);

    expect(backend.mailer.sentMails).toEqual([]);
  });
});
