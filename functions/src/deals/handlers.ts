import type { CallOutput, ParsedCallInput } from "@/domain/api";
import type { PublicContext } from "../api/handlerTypes";
import { readCustomerDeals } from "./dealStore";

export { deleteDeal, listDeals, saveDeal, setDealActive } from "./dealEditing";

export function getDeals(
  context: PublicContext,
  { dealCode }: ParsedCallInput<"getDeals">,
): Promise<CallOutput<"getDeals">> {
  return readCustomerDeals(context, dealCode);
}
