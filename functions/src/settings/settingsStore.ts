import { DEFAULT_SHOP_SETTINGS, shopSettingsSchema, type ShopSettings } from "@/domain/settings";
import type { DocumentReference, Firestore, Transaction } from "firebase-admin/firestore";
import { readDocument } from "../documents";

export function getSettingsReference(firestore: Firestore): DocumentReference {
  return firestore.doc("shop/settings");
}

export async function readSettings(
  firestore: Firestore,
  transaction?: Transaction,
): Promise<ShopSettings> {
  const settings = await readDocument(
    getSettingsReference(firestore),
    shopSettingsSchema,
    transaction,
  );
  return settings ?? DEFAULT_SHOP_SETTINGS;
}
