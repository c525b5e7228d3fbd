import { useBasketStore } from "@/stores";
import { QueryContent, Screen, StackHeader } from "@/ui";
import type { ReactNode } from "react";
import { BasketContent } from "./components/BasketContent";
import { BasketSkeleton } from "./components/BasketSkeleton";
import { EmptyBasket } from "./components/EmptyBasket";
import { usePricedBasket } from "./hooks/usePricedBasket";

export function BasketScreen(): ReactNode {
  const isEmpty = useBasketStore(({ lines }) => lines.length === 0);
  const basketQuery = usePricedBasket();
  return (
    <Screen>
      <StackHeader title="Basket" fallbackHref="/menu" />
      {isEmpty ? (
        <EmptyBasket />
      ) : (
        <QueryContent
          query={basketQuery}
          errorTitle="We couldn't price your basket"
          skeleton={<BasketSkeleton />}
        >
          {(pricedBasket) => (
            <BasketContent pricedBasket={pricedBasket} onRefresh={basketQuery.refetch} />
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
