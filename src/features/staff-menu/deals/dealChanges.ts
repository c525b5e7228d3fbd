import type { Deal } from "@/domain/deals";
import type { DealInput } from "@/domain/menu-editing";
import { formatPenceCompact } from "@/domain/money";
import type { MergeRules } from "@/domain/revisions";
import { formatCalendarDate } from "@/domain/schedule";

export function formatDealSaving({ type, value }: Pick<Deal, "type" | "value">): string {
  if (type === "freeDelivery") return "Free delivery";
  return type === "percent" ? `${value}% off` : `${formatPenceCompact(value)} off`;
}

export function formatDealDate(date: string): string {
  return formatCalendarDate(date, "D MMM YYYY");
}

export const DEAL_MERGE_RULES: MergeRules<DealInput> = {
  changeFormatters: {
    title: ({ title }) => `Renamed to ${title}`,
    code: ({ code }) => `Code: ${code || "none"}`,
    type: (deal) => `Saving: ${formatDealSaving(deal)}`,
    value: (deal) => `Saving: ${formatDealSaving(deal)}`,
    minSubtotalPence: (deal) => `Minimum spend: ${formatPenceCompact(deal.minSubtotalPence)}`,
    fulfilment: ({ fulfilment }) =>
      `Applies to: ${fulfilment === "any" ? "any order" : fulfilment}`,
    onePerCustomer: ({ onePerCustomer }) =>
      `One use per customer: ${onePerCustomer ? "on" : "off"}`,
    firstDate: ({ firstDate }) => `First day: ${formatDealDate(firstDate)}`,
    lastDate: ({ lastDate }) => `Last day: ${formatDealDate(lastDate)}`,
  },
  // `type` is the unit of `value`: 50p must not become 50%.
  coupledFields: ["type", "value"],
};
