import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";
import type { AccountDependencies } from "./accounts/accountDependencies";
import type { PostcodeArea } from "./geocoding/postcodeArea";
import type { PaymentGateway } from "./payments/paymentGateway";
import type { PushSender } from "./push/pushSender";

export type Clock = { getNow(): Date };

/** Everything that handlers use outside their own code. Each entry point supplies its own. */
export type Dependencies = AccountDependencies & {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  /** The secret for keyed hashes of email addresses, IP addresses and sign-in codes. */
  hashKey: string;
  pushSender: PushSender;
  /** Null when no card processor is connected: the shop then takes cash only. */
  paymentGateway: PaymentGateway | null;
  /** Null when no area has been imported: the shop then offers collection only. */
  postcodeArea: PostcodeArea | null;
};
