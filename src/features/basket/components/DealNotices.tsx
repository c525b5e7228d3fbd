import { isDealErrorResolvable } from "@/domain/checkout";
import type { DealError } from "@/domain/deals";
import { formatPence } from "@/domain/money";
import type { BasketQuote } from "@/domain/pricing";
import { setDealCode } from "@/stores";
import { Notice, useAnnouncement, type Action } from "@/ui";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import { useState, type ReactNode } from "react";

const REMOVE_CODE_ACTION: Action = { label: "Remove", onPress: () => setDealCode(null) };

/** Renders nothing when no deal applies. */
export function AppliedDealNotice({
  quote: { deal, discountPence },
}: {
  quote: BasketQuote;
}): ReactNode {
  if (!deal) return null;
  const benefit =
    deal.type === "freeDelivery"
      ? "gives you free delivery"
      : `saves you ${formatPence(discountPence)}`;
  return (
    <Notice
      tone="success"
      icon={TicketPercent}
      title={deal.code ?? `“${deal.title}”`}
      message={benefit}
      action={deal.code === null ? undefined : REMOVE_CODE_ACTION}
    />
  );
}

function describeCodeStatus(dealError: DealError, wasApplied: boolean): string {
  if (wasApplied) return "removed";
  return isDealErrorResolvable(dealError) ? "isn't applied yet" : "can't be used";
}

type Props = { dealCode: string; dealError: DealError | null };

/** Gives the reason that `dealCode` does not apply. The code stays, and takes effect when it can. */
export function DealErrorNotice({ dealCode, dealError }: Props): ReactNode {
  const [wasApplied, setWasApplied] = useState(false);
  if (!dealError && !wasApplied) setWasApplied(true);
  useAnnouncement(dealError?.message);

  if (!dealError) return null;
  return (
    <Notice
      tone="warning"
      icon={TicketPercent}
      title={`${dealCode} ${describeCodeStatus(dealError, wasApplied)}.`}
      message={dealError.message}
      action={{ ...REMOVE_CODE_ACTION, label: "Clear" }}
    />
  );
}
