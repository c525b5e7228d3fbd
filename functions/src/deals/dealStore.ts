import { dealSchema, findDealValidityError, type CustomerDeals, type Deal } from "@/domain/deals";
import type { CollectionReference, DocumentReference, Firestore } from "firebase-admin/firestore";
import type { Caller, PublicContext } from "../api/handlerTypes";
import type { Dependencies } from "../dependencies";
import { readDocuments } from "../documents";
import { createKeyedHash } from "../keyedHash";

export function getDealCollection(firestore: Firestore): CollectionReference {
  return firestore.collection("deals");
}

/** The id holds a keyed hash of the email address, so a redemption outlives account deletion. */
export function getRedemptionReference(
  { firestore, hashKey }: Dependencies,
  dealId: string,
  caller: Caller,
): DocumentReference {
  const customerHash = createKeyedHash(hashKey, `${dealId}:${caller.email ?? caller.userId}`);
  return firestore.collection("dealRedemptions").doc(customerHash);
}

async function listRedeemedDealIds(context: PublicContext, deals: Deal[]): Promise<string[]> {
  const { firestore, caller } = context;
  const dealIds = deals.filter(({ onePerCustomer }) => onePerCustomer).map(({ id }) => id);
  if (!caller || dealIds.length === 0) return [];

  const snapshots = await firestore.getAll(
    ...dealIds.map((dealId) => getRedemptionReference(context, dealId, caller)),
  );
  return dealIds.filter((_, index) => snapshots[index]?.exists);
}

/** Returns the running deals and the deal for `dealCode`, so that pricing can say why it does not apply. */
export async function readCustomerDeals(
  context: PublicContext,
  dealCode: string | null,
): Promise<CustomerDeals> {
  const now = context.clock.getNow();
  const collection = getDealCollection(context.firestore);
  const unexpiredDeals = await readDocuments(
    collection.where("validTo", ">", now.toISOString()),
    dealSchema,
  );
  const deals = unexpiredDeals.filter((deal) => findDealValidityError(deal, now) === null);
  if (dealCode !== null && !deals.some(({ code }) => code === dealCode)) {
    deals.push(...(await readDocuments(collection.where("code", "==", dealCode), dealSchema)));
  }
  return { deals, redeemedDealIds: await listRedeemedDealIds(context, deals) };
}
