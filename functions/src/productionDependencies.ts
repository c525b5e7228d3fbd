import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { getMessaging } from "firebase-admin/messaging";
import { createProductionAccountDependencies } from "./accounts/accountDependencies";
import type { Configuration } from "./configuration";
import type { Dependencies } from "./dependencies";
import { bundledPostcodeArea } from "./geocoding/bundledPostcodeArea";
import { createProductionPushSender } from "./push/productionPushSender";

export function createProductionDependencies(configuration: Configuration): Dependencies {
  const app = initializeApp();
  const firestore = getFirestore(app);
  return {
    firestore,
    auth: getAuth(app),
    clock: { getNow: () => new Date() },
    hashKey: configuration.HASH_KEY,
    postcodeArea: bundledPostcodeArea,
    // To take cards, pass a processor's adapter here: see docs/payments.md.
    paymentGateway: null,
    pushSender: createProductionPushSender(firestore, getMessaging(app), {
      teamId: configuration.APNS_TEAM_ID,
      keyId: configuration.APNS_KEY_ID,
      privateKey: configuration.APNS_PRIVATE_KEY,
      bundleId: configuration.IOS_BUNDLE_ID,
      usesSandbox: configuration.APNS_ENVIRONMENT === "sandbox",
    }),
    ...createProductionAccountDependencies({
      firebaseApiKey: configuration.WEB_API_KEY,
      iosBundleId: configuration.IOS_BUNDLE_ID,
      smtp: {
        host: configuration.SMTP_HOST,
        port: configuration.SMTP_PORT,
        credentials: { user: configuration.SMTP_USER, password: configuration.SMTP_PASSWORD },
        senderAddress: configuration.MAIL_SENDER_ADDRESS,
      },
    }),
  };
}
