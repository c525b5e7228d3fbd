import type { CallOutput, ParsedCallInput } from "@/domain/api";
import type { Firestore } from "firebase-admin/firestore";
import type { PublicContext } from "../api/handlerTypes";
import { readCategories, readManifest, type ManifestEntry } from "./menuStore";

type MenuRequest = ParsedCallInput<"getMenu">;
type MenuUpdate = CallOutput<"getMenu">;

async function readMenuUpdate(
  firestore: Firestore,
  entries: ManifestEntry[],
  { categoryVersions }: MenuRequest,
): Promise<MenuUpdate> {
  const changedEntries = entries.filter(({ id, version }) => categoryVersions[id] !== version);
  return {
    categoryIds: entries.map(({ id }) => id),
    changedCategories: await readCategories(firestore, changedEntries),
  };
}

export async function getMenu(
  { firestore }: PublicContext,
  request: MenuRequest,
): Promise<MenuUpdate> {
  const activeEntries = (await readManifest(firestore)).filter(({ active }) => active);
  return readMenuUpdate(firestore, activeEntries, request);
}

export async function getStaffMenu(
  { firestore }: PublicContext,
  request: MenuRequest,
): Promise<MenuUpdate> {
  return readMenuUpdate(firestore, await readManifest(firestore), request);
}
