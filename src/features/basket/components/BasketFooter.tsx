import { findBasketRefusal } from "@/domain/checkout";
import { formatPence } from "@/domain/money";
import type { BasketQuote } from "@/domain/pricing";
import type { ShopSettings } from "@/domain/settings";
import { useConnectivity } from "@/providers";
import { setFulfilment, useSessionStore } from "@/stores";
import { Button } from "@/ui";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { ButtonHint } from "./ButtonHint";

type Props = { quote: BasketQuote; settings: ShopSettings };

export function BasketFooter({ quote, settings }: Props): ReactNode {
  const isSignedOut = useSessionStore(({ session, isRestored }) => isRestored && !session);
  const isOffline = useConnectivity() === "offline";
  const [wasRefused, setWasRefused] = useState(false);

  const refusal = findBasketRefusal(quote, settings);
  // A basket that is still being filled is not an error, so a shortfall is refused only on a press.
  const isBelowMinimum = refusal?.errorCode === "below_minimum_order";
  const lineErrorMessage = isBelowMinimum ? undefined : refusal?.message;
  const disabledReason = isOffline ? "Connect to the internet to check out." : lineErrorMessage;

  function openCheckout(): void {
    setWasRefused(isBelowMinimum);
    if (!isBelowMinimum) router.navigate(isSignedOut ? "/sign-in?next=/checkout" : "/checkout");
  }

  return (
    <>
      {disabledReason ? <ButtonHint message={disabledReason} /> : null}
      {isBelowMinimum && wasRefused && (
        <ButtonHint
          message={refusal.message}
          action={{ label: "Collect instead", onPress: () => setFulfilment("collection") }}
        />
      )}
      <Button
        label="Checkout"
        detail={formatPence(quote.totalPence)}
        disabled={disabledReason !== undefined}
        onPress={openCheckout}
      />
    </>
  );
}
