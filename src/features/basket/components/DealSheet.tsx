import { listDealSuggestions } from "@/domain/checkout";
import { formatPence } from "@/domain/money";
import { setDealCode } from "@/stores";
import { ListCard, ListRow, playTapHaptic, Sheet } from "@/ui";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import type { ReactNode } from "react";
import type { PricedBasket } from "../hooks/usePricedBasket";
import { DealCodeForm } from "./DealCodeForm";

const MAX_SUGGESTION_COUNT = 3;

type Props = { pricedBasket: PricedBasket; onClose(): void };

export function DealSheet({ pricedBasket, onClose }: Props): ReactNode {
  const { basket, quote, context } = pricedBasket;
  const suggestions = listDealSuggestions(basket, quote, context).slice(0, MAX_SUGGESTION_COUNT);

  function applyCode(dealCode: string): void {
    playTapHaptic();
    setDealCode(dealCode);
    onClose();
  }

  return (
    <Sheet title="Add a deal" onClose={onClose}>
      <DealCodeForm pricedBasket={pricedBasket} onValidCode={applyCode} />
      {suggestions.length > 0 && (
        <ListCard>
          {suggestions.map(({ code, title, savingPence }) => (
            <ListRow
              key={code}
              icon={TicketPercent}
              title={title}
              subtitle={`Save ${formatPence(savingPence)} with ${code}`}
              subtitleColor="success"
              onPress={() => applyCode(code)}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
