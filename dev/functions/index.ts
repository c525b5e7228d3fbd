import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { createFunctions } from "../../functions/src/createFunctions";
import { getFunctionsEmulatorUrl, LOOPBACK_HOST } from "../environment";
import { createDevAccountDependencies } from "./accountDependencies";
import { createDevDependencies } from "./devDependencies";
import { createPaymentPage } from "./payments/paymentPage";

const app = initializeApp();
const dependencies = {
  ...createDevAccountDependencies(),
  ...createDevDependencies({
    firestore: getFirestore(app),
    auth: getAuth(app),
    functionsUrl: getFunctionsEmulatorUrl(process.env.DEV_PUBLIC_HOST ?? LOOPBACK_HOST),
  }),
};

export const { api, photos, reconcileOrders } = createFunctions(() => dependencies);
export const paymentPage = createPaymentPage(dependencies.paymentGateway);
