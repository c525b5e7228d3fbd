import { ApiError, type CallOutput, type ParsedCallInput } from "@/domain/api";
import { dealSchema, storedDealSchema } from "@/domain/deals";
import { convertToDeal } from "@/domain/menu-editing";
import { isAlreadyApplied, requireCurrentRevision } from "@/domain/revisions";
import type { SignedInContext } from "../api/handlerTypes";
import { readDocument, readDocuments } from "../documents";
import { readSettings } from "../settings/settingsStore";
import { getDealCollection } from "./dealStore";

export function listDeals({ firestore }: SignedInContext): Promise<CallOutput<"listDeals">> {
  return readDocuments(getDealCollection(firestore).orderBy("validTo", "desc"), storedDealSchema);
}

export async function saveDeal(
  { firestore }: SignedInContext,
  input: ParsedCallInput<"saveDeal">,
): Promise<CallOutput<"saveDeal">> {
  const { timezone } = await readSettings(firestore);
  const deal = convertToDeal(input, timezone);
  const collection = getDealCollection(firestore);
  const reference = collection.doc(deal.id);

  // The transaction stops two concurrent saves from both taking one code.
  await firestore.runTransaction(async (transaction) => {
    const storedDeal = await readDocument(reference, storedDealSchema, transaction);
    if (storedDeal && isAlreadyApplied(storedDeal, deal)) return;
    requireCurrentRevision(deal.revision, storedDeal?.revision, "deal");

    if (deal.code !== null) {
      const query = collection.where("code", "==", deal.code);
      const dealsWithCode = await readDocuments(query, dealSchema, transaction);
      const otherDeal = dealsWithCode.find(({ id }) => id !== deal.id);
      if (otherDeal) {
        throw new ApiError("already_exists", `“${otherDeal.title}” already uses this code.`);
      }
    }
    transaction.set(reference, {
      ...deal,
      revision: deal.revision + 1,
      active: storedDeal?.active ?? true,
    });
  });
  return {};
}

export async function setDealActive(
  { firestore }: SignedInContext,
  { id, active }: ParsedCallInput<"setDealActive">,
): Promise<CallOutput<"setDealActive">> {
  const reference = getDealCollection(firestore).doc(id);
  if (!(await reference.get()).exists) {
    throw new ApiError("not_found", "That deal has been deleted.");
  }
  await reference.update({ active });
  return {};
}

export async function deleteDeal(
  { firestore }: SignedInContext,
  { id }: ParsedCallInput<"deleteDeal">,
): Promise<CallOutput<"deleteDeal">> {
  await getDealCollection(firestore).doc(id).delete();
  return {};
}
