import { ListCard, ListRow } from "@/ui";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import { useState, type ReactNode } from "react";
import type { PricedBasket } from "../hooks/usePricedBasket";
import { AppliedDealNotice, DealErrorNotice } from "./DealNotices";
import { DealSheet } from "./DealSheet";

export function DealSection({ pricedBasket }: { pricedBasket: PricedBasket }): ReactNode {
  const { basket, quote } = pricedBasket;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <AppliedDealNotice quote={quote} />
      {basket.dealCode === null ? (
        <ListCard>
          <ListRow
            icon={TicketPercent}
            title="Add a deal code"
            onPress={() => setIsSheetOpen(true)}
          />
        </ListCard>
      ) : (
        <DealErrorNotice dealCode={basket.dealCode} dealError={quote.dealError} />
      )}
      {isSheetOpen && (
        <DealSheet pricedBasket={pricedBasket} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
