import { getLedgerCollection } from "../functions/payments/ledger";
import { buildOrder } from "./builders";
import { listLedgerDiscrepancies } from "./ledgerAudit";
import { writeOrders } from "./orderSetup";
import { setUpTestBackend } from "./setUpTestBackend";

const backend = setUpTestBackend();

test.each([
  [{ state: "authorised" }, "State mismatch"],
  [{ amountPence: 851 }, "Amount mismatch"],
  [{ refunds: [{ refundId: "unrecorded", amountPence: 1 }] }, "Amount mismatch"],
  [{ paymentRef: "pay_2" }, "Payment has no order"],
])("reports the ledger change %j as: %s", async (changes, expectedText) => {
  await writeOrders(backend.firestore, [
    buildOrder({
      status: "completed",
      paymentMethod: "card",
      paymentStatus: "paid",
      paymentRef: "pay_1",
    }),
  ]);

  await getLedgerCollection(backend.firestore).doc("pay_1").update(changes);

  expect(await listLedgerDiscrepancies(backend)).toContainEqual(
    expect.stringContaining(expectedText),
  );
});
