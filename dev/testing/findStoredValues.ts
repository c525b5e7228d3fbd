import type { DocumentReference, Firestore } from "firebase-admin/firestore";

/** Returns the path and content of every document under `parent`, subcollections included. */
async function dumpDocuments(parent: Firestore | DocumentReference): Promise<string[]> {
  const documents: string[] = [];
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      documents.push(`${reference.path} ${JSON.stringify((await reference.get()).data())}`);
      documents.push(...(await dumpDocuments(reference)));
    }
  }
  return documents;
}

/** Returns those of `values` that occur in any document's path or content. */
export async function findStoredValues(firestore: Firestore, values: string[]): Promise<string[]> {
  const databaseText = (await dumpDocuments(firestore)).join("\n");
  return values.filter((value) => databaseText.includes(value));
}
