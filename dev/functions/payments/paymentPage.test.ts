import axios from "axios";
import { setUpTestBackend } from "../../testing/setUpTestBackend";

const backend = setUpTestBackend();
let payment: { paymentRef: string; paymentUrl: string };

beforeEach(async () => {
  payment = await backend.paymentGateway.createPayment({
    idempotencyKey: "order-1",
    orderNumber: 142,
    amountPence: 1860,
    paymentMethod: "card",
    returnUrl: "lanternlane://payment-return",
  });
});

function postForm(fields: Record<string, string>) {
  return axios.post<string>(payment.paymentUrl, new URLSearchParams(fields), {
    maxRedirects: 0,
    validateStatus: null,
  });
}

test("shows the amount", async () => {
  expect((await axios.get(payment.paymentUrl)).data).toContain("<h1>£18.60</h1>");
});

test.each([
  ["success", { state: "authorised", refusesCapture: false }],
  ["decline", { state: "declined" }],
  ["verification", { state: "pending" }],
  ["capture_failure", { state: "authorised", refusesCapture: true }],
  ["unknown", { state: "pending" }],
])("the card %s leaves the payment as %j", async (card, expectedEntry) => {
  await postForm({ action: "pay_by_card", card });

  expect(await backend.paymentGateway.readLedgerEntry(payment.paymentRef)).toMatchObject(
    expectedEntry,
  );
});

test.each(["authorise", "decline", "return"])("redirects to the app after %s", async (action) => {
  expect(await postForm({ action })).toMatchObject({
    status: 303,
    headers: { location: "lanternlane://payment-return" },
  });
});

test("closes itself when it is a popup", async () => {
  expect((await postForm({ action: "authorise", isPopup: "true" })).data).toContain(
    "window.close()",
  );
});

test("says that an authorised payment is already made", async () => {
  await postForm({ action: "authorise" });

  expect((await axios.get(payment.paymentUrl)).data).toContain("You've already paid");
});

test("says that the page of an unknown payment has expired", async () => {
  expect((await axios.get(`${backend.functionsUrl}/paymentPage/unknown`)).data).toContain(
    "This page has expired",
  );
});
