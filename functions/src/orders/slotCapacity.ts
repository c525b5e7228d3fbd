import { ApiError } from "@/domain/api";
import { instantSchema } from "@/domain/fields";
import type { Firestore, Transaction } from "firebase-admin/firestore";
import { z } from "zod";
import type { PublicContext } from "../api/handlerTypes";
import { readDocuments } from "../documents";
import { readSettings } from "../settings/settingsStore";
import { getOrderCollection } from "./orderStore";

const reservationSchema = z.object({
  reservedSlot: instantSchema,
  userId: z.string().nullable(),
  placedAt: instantSchema.nullable(),
});
const RESERVATION_FIELDS = reservationSchema.keyof().options;

/** A customer's own unpaid order is superseded by their next one, so it does not count against them. */
function countsAgainstCustomer(
  reservation: z.infer<typeof reservationSchema>,
  userId: string | undefined,
): boolean {
  return reservation.placedAt !== null || reservation.userId !== userId;
}

export async function listFullSlots({
  firestore,
  clock,
  caller,
}: PublicContext): Promise<string[]> {
  const { maxOrdersPerSlot } = await readSettings(firestore);
  if (maxOrdersPerSlot === null) return [];

  const query = getOrderCollection(firestore).where(
    "reservedSlot",
    ">",
    clock.getNow().toISOString(),
  );
  const reservations = await readDocuments(query.select(...RESERVATION_FIELDS), reservationSchema);
  const reservedSlots = reservations
    .filter((reservation) => countsAgainstCustomer(reservation, caller?.userId))
    .map(({ reservedSlot }) => reservedSlot);
  return [...new Set(reservedSlots)].filter(
    (slot) =>
      reservedSlots.filter((reservedSlot) => reservedSlot === slot).length >= maxOrdersPerSlot,
  );
}

type SlotRequest = { userId: string; scheduledFor: string | null; maxOrdersPerSlot: number | null };

/** Refuses a full slot. The query is part of `transaction`, so concurrent orders cannot overfill it. */
export async function requireSlotCapacity(
  firestore: Firestore,
  transaction: Transaction,
  { userId, scheduledFor, maxOrdersPerSlot }: SlotRequest,
): Promise<void> {
  if (scheduledFor === null || maxOrdersPerSlot === null) return;

  const query = getOrderCollection(firestore).where("reservedSlot", "==", scheduledFor);
  const reservations = await readDocuments(query, reservationSchema, transaction);
  const orderCount = reservations.filter((reservation) =>
    countsAgainstCustomer(reservation, userId),
  ).length;
  if (orderCount >= maxOrdersPerSlot) {
    throw new ApiError("slot_full", "That time has just filled up. Please choose another.");
  }
}
