import { FUNCTIONS_REGION } from "@/domain/api";
import { PAYMENT_RETURN_URL } from "@/domain/checkout";
import type { Response } from "express";
import { onRequest, type HttpsFunction, type Request } from "firebase-functions/https";
import { z } from "zod";
import type { FakePaymentGateway } from "./fakePaymentGateway";
import { isPayable } from "./ledger";
import { renderBankVerification, renderClosedPayment, renderPaymentForm } from "./paymentPageHtml";
import { TEST_CARD_NAMES, TEST_CARDS } from "./testCards";

const formSchema = z.object({
  action: z.enum(["pay_by_card", "authorise", "decline", "return"]),
  card: z.enum(TEST_CARD_NAMES).default("success"),
  /** True in the browser preview, which cannot follow a deep link. */
  isPopup: z.stringbool().default(false),
});

function returnToApp(response: Response, returnUrl: string, isPopup: boolean): void {
  if (isPopup) response.send("<script>window.close();</script>");
  // Android opens an app only from a navigation that a tap started, so no script can do this.
  else response.redirect(303, returnUrl);
}

async function servePaymentPage(
  gateway: FakePaymentGateway,
  request: Request,
  response: Response,
): Promise<void> {
  const paymentRef = request.path.split("/").at(-1);
  const entry = paymentRef ? await gateway.readLedgerEntry(paymentRef) : null;
  const form = formSchema.safeParse(request.body).data;

  if (form?.action === "return") {
    returnToApp(response, entry?.returnUrl ?? PAYMENT_RETURN_URL, form.isPopup);
  } else if (!entry || !isPayable(entry)) {
    response.send(renderClosedPayment(entry));
  } else if (!form) {
    response.send(renderPaymentForm(entry));
  } else {
    const bankResponse =
      form.action === "pay_by_card" ? TEST_CARDS[form.card].bankResponse : form.action;
    if (bankResponse === "verify") {
      response.send(renderBankVerification(entry));
      return;
    }
    await gateway.submitPayment(entry.paymentRef, bankResponse);
    returnToApp(response, entry.returnUrl, form.isPopup);
  }
}

/** The fake processor's hosted page. The last path segment is the `paymentRef`. */
export function createPaymentPage(gateway: FakePaymentGateway): HttpsFunction {
  return onRequest({ region: FUNCTIONS_REGION }, (request, response) =>
    servePaymentPage(gateway, request, response.set("Cache-Control", "no-store")),
  );
}
