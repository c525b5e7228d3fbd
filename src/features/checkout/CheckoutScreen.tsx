import { useAddressesQuery } from "@/features/addresses";
import { RoleGuard, useProfileQuery } from "@/features/auth";
import { EmptyBasket, usePricedBasket } from "@/features/basket";
import { useBasketStore, useOrderAttemptStore } from "@/stores";
import { QueryContent, Screen, Skeleton, SkeletonBlock, StackHeader } from "@/ui";
import { useEffect, type ReactNode } from "react";
import { clearAttemptFailure, useAttemptTaskStore } from "./attempt/attemptTask";
import { CheckoutForm } from "./components/CheckoutForm";
import { UnresolvedAttempt } from "./components/UnresolvedAttempt";

const ERROR_TITLE = "We couldn't open checkout";

function CheckoutSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-4 px-4 pt-1">
      <SkeletonBlock className="h-12" />
      <SkeletonBlock className="h-[268px]" />
      <SkeletonBlock className="h-5 w-24" />
      <SkeletonBlock className="h-[74px]" />
      <SkeletonBlock className="h-28" />
    </Skeleton>
  );
}

function CheckoutContent(): ReactNode {
  const isBasketEmpty = useBasketStore(({ lines }) => lines.length === 0);
  const isSubmitting = useAttemptTaskStore(({ runningTask }) => runningTask === "submit");
  const { attempt } = useOrderAttemptStore();
  const basketQuery = usePricedBasket();
  const profileQuery = useProfileQuery();
  // Requested here, so that the addresses load in parallel with the profile.
  const hasNoSavedAddress = useAddressesQuery().data?.length === 0;
  useEffect(() => clearAttemptFailure, []);

  if (isBasketEmpty) return <EmptyBasket />;
  if (attempt && attempt.phase !== "unpaid" && !isSubmitting)
    return <UnresolvedAttempt attempt={attempt} />;
  return (
    <QueryContent query={basketQuery} errorTitle={ERROR_TITLE} skeleton={<CheckoutSkeleton />}>
      {(pricedBasket) => (
        <QueryContent query={profileQuery} errorTitle={ERROR_TITLE} skeleton={<CheckoutSkeleton />}>
          {(profile) => (
            <CheckoutForm
              pricedBasket={pricedBasket}
              profile={profile}
              hasNoSavedAddress={hasNoSavedAddress}
            />
          )}
        </QueryContent>
      )}
    </QueryContent>
  );
}

export function CheckoutScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Checkout" fallbackHref="/basket" />
      <RoleGuard
        requiredRole="customer"
        signInMessage="Your basket is saved. Sign in to place your order."
      >
        <CheckoutContent />
      </RoleGuard>
    </Screen>
  );
}
