import { isAlreadyApplied, requireCurrentRevision } from "@/domain/revisions";
import {
  DEFAULT_SHOP_SETTINGS,
  shopSettingsSchema,
  type SettingsSection,
  type ShopSettings,
} from "@/domain/settings";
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

/** Changes only the fields that `getChanges` returns, so concurrent edits of other fields survive. */
export function updateSettings(
  firestore: Firestore,
  getChanges: (settings: ShopSettings) => Partial<ShopSettings>,
): Promise<ShopSettings> {
  return firestore.runTransaction(async (transaction) => {
    const settings = await readSettings(firestore, transaction);
    const updatedSettings = { ...settings, ...getChanges(settings) };
    transaction.set(getSettingsReference(firestore), updatedSettings);
    return updatedSettings;
  });
}

type SectionEdit = {
  section: SettingsSection;
  /** The section's revision when the edit started. */
  revision: number;
  changes: Partial<ShopSettings>;
  /** Throws to refuse the settings that would result. */
  validateSettings?(settings: ShopSettings): void;
};

export function updateSection(
  firestore: Firestore,
  { section, revision, changes, validateSettings }: SectionEdit,
): Promise<ShopSettings> {
  return updateSettings(firestore, (settings) => {
    if (isAlreadyApplied(settings, changes)) return {};
    requireCurrentRevision(revision, settings.revisions[section], "page");
    validateSettings?.({ ...settings, ...changes });
    return { ...changes, revisions: { ...settings.revisions, [section]: revision + 1 } };
  });
}
