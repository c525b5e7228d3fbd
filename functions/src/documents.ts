import type { DocumentReference, Query, Transaction } from "firebase-admin/firestore";
import type { z } from "zod";

/** Reads one document, within `transaction` when given. Returns null when it does not exist. */
export async function readDocument<Schema extends z.ZodType>(
  reference: DocumentReference,
  schema: Schema,
  transaction?: Transaction,
): Promise<z.output<Schema> | null> {
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.exists ? schema.parse(snapshot.data()) : null;
}

/** Reads the documents that match `query`, within `transaction` when given. */
export async function readDocuments<Schema extends z.ZodType>(
  query: Query,
  schema: Schema,
  transaction?: Transaction,
): Promise<z.output<Schema>[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => schema.parse(document.data()));
}
