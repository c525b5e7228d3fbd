import { connectEmulatorFirestore, createEmulatorUser } from "../emulatorClients";
import { DEV_PROJECT_ID, getFunctionsEmulatorUrl, LOOPBACK_HOST } from "../environment";
import { TEST_LOGIN_EMAILS } from "../testLogins";
import { uploadDemoPhotos } from "./demoPhotos";
import { createDemoSettings, DEMO_DEALS } from "./demoShop";
import { seedPastOrders } from "./pastOrders";
import { writeShopData } from "./writeShopData";

/** Creates the test logins and, unless `isEmpty`, the demo shop. */
export async function seedEmulators({ isEmpty }: { isEmpty: boolean }): Promise<void> {
  const firestore = connectEmulatorFirestore(DEV_PROJECT_ID);
  const backend = { firestore, functionsUrl: getFunctionsEmulatorUrl(LOOPBACK_HOST) };
  const customer = await createEmulatorUser(backend, TEST_LOGIN_EMAILS.customer, "customer");
  const manager = await createEmulatorUser(backend, TEST_LOGIN_EMAILS.manager, "manager");
  await createEmulatorUser(backend, TEST_LOGIN_EMAILS.staff, "staff");

  if (!isEmpty) {
    const now = new Date();
    const settings = createDemoSettings(now);
    const categories = await uploadDemoPhotos(manager.api);
    await writeShopData(firestore, { settings, categories, deals: DEMO_DEALS });
    await customer.api.call("updateProfile", { name: "Sam", phone: "07700 900123" });
    await seedPastOrders(firestore, { settings, now, customerUserId: customer.userId });
  }
  await firestore.terminate();
}
