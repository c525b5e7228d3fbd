import { profileSchema, type Profile } from "@/domain/accounts";
import type { Order } from "@/domain/orders";
import type { Firestore } from "firebase-admin/firestore";
import { getProfileReference } from "../accounts/profileStore";
import { readDocument } from "../documents";

/** Returns null after account deletion. */
export async function readCustomerProfile(
  firestore: Firestore,
  { userId }: Order,
): Promise<Profile | null> {
  return userId === null
    ? null
    : readDocument(getProfileReference(firestore, userId), profileSchema);
}
