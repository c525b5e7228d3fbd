import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";
import type { Dependencies } from "../../functions/src/dependencies";
import { demoPostcodeArea } from "../demo-town/postcodeArea";
import { createFakePushSender, type FakePushSender } from "./fakePushSender";
import { createFakePaymentGateway, type FakePaymentGateway } from "./payments/fakePaymentGateway";
import { createSettableClock, type SettableClock } from "./settableClock";

type Options = { firestore: Firestore; auth: Auth; functionsUrl: string };

export type DevDependencies = Pick<
  Dependencies,
  "firestore" | "auth" | "hashKey" | "postcodeArea"
> & {
  clock: SettableClock;
  pushSender: FakePushSender;
  paymentGateway: FakePaymentGateway;
};

/** Returns the fakes that the Functions emulator and the test backends have in common. */
export function createDevDependencies({ firestore, auth, functionsUrl }: Options): DevDependencies {
  return {
    firestore,
    auth,
    clock: createSettableClock(),
    hashKey: "development-hash-key",
    postcodeArea: demoPostcodeArea,
    pushSender: createFakePushSender(firestore),
    paymentGateway: createFakePaymentGateway(firestore, `${functionsUrl}/paymentPage`),
  };
}
