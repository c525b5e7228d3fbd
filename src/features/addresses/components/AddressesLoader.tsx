import type { Address } from "@/domain/delivery";
import { RoleGuard } from "@/features/auth";
import { useShopQuery } from "@/features/shop";
import { QueryContent } from "@/ui";
import type { ReactNode } from "react";
import { useAddressesQuery } from "../hooks/useAddresses";

const ERROR_TITLE = "We couldn't load your addresses";

type Props = { skeleton: ReactNode; children(addresses: Address[]): ReactNode };

/** Renders `children` once the customer is signed in, and their addresses and the zone have loaded. */
export function AddressesLoader({ skeleton, children }: Props): ReactNode {
  const shopQuery = useShopQuery();
  const addressesQuery = useAddressesQuery();
  return (
    <RoleGuard requiredRole="customer" signInMessage="Save your addresses for a quicker checkout.">
      <QueryContent query={shopQuery} errorTitle={ERROR_TITLE} skeleton={skeleton}>
        {() => (
          <QueryContent query={addressesQuery} errorTitle={ERROR_TITLE} skeleton={skeleton}>
            {children}
          </QueryContent>
        )}
      </QueryContent>
    </RoleGuard>
  );
}
