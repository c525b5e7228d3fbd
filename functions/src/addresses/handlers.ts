import { ApiError, type CallOutput, type ParsedCallInput } from "@/domain/api";
import { ADDRESS_LIMIT_MESSAGE, addressSchema, type Address } from "@/domain/delivery";
import { LIMITS } from "@/domain/limits";
import type { CollectionReference } from "firebase-admin/firestore";
import { ensureProfile, getProfileReference, requireActiveProfile } from "../accounts/profileStore";
import type { SignedInContext } from "../api/handlerTypes";
import { readDocuments } from "../documents";
import { locateAddress } from "../geocoding/locateAddress";

function getAddressCollection({ firestore, caller }: SignedInContext): CollectionReference {
  return getProfileReference(firestore, caller.userId).collection("addresses");
}

export async function listAddresses(context: SignedInContext): Promise<Address[]> {
  const addresses = await readDocuments(getAddressCollection(context), addressSchema);
  return addresses.sort((first, second) => first.label.localeCompare(second.label, "en-GB"));
}

/** Creates or replaces the address with `input.id`. It may lie outside the delivery radius. */
export async function saveAddress(
  context: SignedInContext,
  input: ParsedCallInput<"saveAddress">,
): Promise<Address> {
  const { firestore, caller } = context;
  const address = { ...locateAddress(context, input), id: input.id, userId: caller.userId };
  const collection = getAddressCollection(context);

  await ensureProfile(context, caller.userId);
  // The transaction keeps concurrent saves from exceeding the limit together.
  await firestore.runTransaction(async (transaction) => {
    await requireActiveProfile(firestore, caller.userId, transaction);
    const { docs } = await transaction.get(collection.select());
    const otherAddressCount = docs.filter(({ id }) => id !== address.id).length;
    if (otherAddressCount >= LIMITS.savedAddressCount) {
      throw new ApiError("limit_exceeded", ADDRESS_LIMIT_MESSAGE);
    }
    transaction.set(collection.doc(address.id), address);
  });
  return address;
}

export async function deleteAddress(
  context: SignedInContext,
  { id }: ParsedCallInput<"deleteAddress">,
): Promise<CallOutput<"deleteAddress">> {
  await getAddressCollection(context).doc(id).delete();
  return {};
}
