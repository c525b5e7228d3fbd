import { priceBasket } from "@/domain/pricing";
import { formatPence } from "@/domain/money";
import { setDealCode } from "@/stores";
import { ListCard, ListRow, playTapHaptic, Sheet } from "@/ui";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import type { ReactNode } from "react";
import type { PricedBasket } from "../hooks/usePricedBasket";
import { DealCodeForm } from "./DealCodeForm";

const MAX_SUGGESTION_COUNT = 3;

type DealSuggestion = { code: string; title: string; savingPence: number };

/** Returns the codes that would lower the current total, largest saving first. */
function listSuggestions({ basket, quote, context }: PricedBasket): DealSuggestion[] {
  return context.deals
    .flatMap(({ code, title }) => {
      const { totalPence } = priceBasket({ ...basket, dealCode: code }, context);
      return code !== null && totalPence < quote.totalPence
        ? { code, title, savingPence: quote.totalPence - totalPence }
        : [];
    })
    .sort((first, second) => second.savingPence - first.savingPence)
    .slice(0, MAX_SUGGESTION_COUNT);
}

type Props = { pricedBasket: PricedBasket; onClose(): void };

export function DealSheet({ pricedBasket, onClose }: Props): ReactNode {
  const suggestions = listSuggestions(pricedBasket);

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
