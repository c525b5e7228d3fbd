import { throwIfRefused, type CallOutput, type ParsedCallInput } from "@/domain/api";
import { findMenuLimitRefusal } from "@/domain/menu-editing";
import { planMenuImport } from "@/domain/menu-import";
import { randomUUID } from "node:crypto";
import type { SignedInContext } from "../api/handlerTypes";
import { editMenu } from "./editMenu";

export async function importMenu(
  { firestore }: SignedInContext,
  { rows }: ParsedCallInput<"importMenu">,
): Promise<CallOutput<"importMenu">> {
  await editMenu(firestore, (storedCategories) => {
    const { categories } = planMenuImport(storedCategories, rows, randomUUID);
    throwIfRefused(findMenuLimitRefusal(categories));
    return categories;
  });
  return {};
}
