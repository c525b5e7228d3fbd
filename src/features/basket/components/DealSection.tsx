import { listDealSuggestions } from "@/domain/checkout";
import { formatPence } from "@/domain/money";
import { ListCard, ListRow } from "@/ui";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import { useState, type ReactNode } from "react";
import type { PricedBasket } from "../hooks/usePricedBasket";
import { AppliedDealNotice, DealErrorNotice } from "./DealNotices";
import { DealSheet } from "./DealSheet";

type Props = { pricedBasket: PricedBasket };

function AddDealRow({
  pricedBasket: { basket, quote, context },
  onPress,
}: Props & { onPress(): void }): ReactNode {
  const [bestSuggestion] = listDealSuggestions(basket, quote, context);
  return (
    <ListCard>
      <ListRow
        icon={TicketPercent}
        title="Add a deal code"
        subtitle={bestSuggestion && `You could save ${formatPence(bestSuggestion.savingPence)}`}
        subtitleColor="success"
        onPress={onPress}
      />
    </ListCard>
  );
}

export function DealSection({ pricedBasket }: Props): ReactNode {
  const { basket, quote } = pricedBasket;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <AppliedDealNotice quote={quote} />
      {basket.dealCode === null ? (
        <AddDealRow pricedBasket={pricedBasket} onPress={() => setIsSheetOpen(true)} />
      ) : (
        <DealErrorNotice dealCode={basket.dealCode} dealError={quote.dealError} />
      )}
      {isSheetOpen && (
        <DealSheet pricedBasket={pricedBasket} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
