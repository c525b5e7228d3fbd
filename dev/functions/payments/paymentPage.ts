import { FUNCTIONS_REGION } from "@/domain/api";
import { onRequest, type HttpsFunction } from "firebase-functions/https";
import type { FakePaymentGateway } from "./fakePaymentGateway";

export function createPaymentPage(gateway: FakePaymentGateway): HttpsFunction {
  return onRequest(
    { region: FUNCTIONS_REGION },
    (request, response) => void response.sendStatus(404),
  );
}
