import type { Fulfilment } from "@/domain/fields";
import { formatPence } from "@/domain/money";
import type { BasketQuote } from "@/domain/pricing";
import { PriceAdjustmentRows } from "@/features/shop";
import { AmountRow, Divider } from "@/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

type Props = { subtotalLabel: string; quote: BasketQuote; fulfilment: Fulfilment };

export function QuoteTotals({ subtotalLabel, quote, fulfilment }: Props): ReactNode {
  return (
    <View className="gap-2">
      <AmountRow label={subtotalLabel} amount={formatPence(quote.subtotalPence)} />
      <PriceAdjustmentRows totals={quote} fulfilment={fulfilment} />
      <Divider />
      <AmountRow label="Total" amount={formatPence(quote.totalPence)} variant="heading" />
    </View>
  );
}
