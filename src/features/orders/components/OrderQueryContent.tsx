import { hasErrorCode } from "@/domain/api";
import type { Order } from "@/domain/orders";
import { RoleGuard } from "@/features/auth";
import { EmptyState, QueryContent } from "@/ui";
import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import type { ReactNode } from "react";

type Props = {
  query: UseQueryResult<Order>;
  skeleton?: ReactNode;
  children(order: Order): ReactNode;
};

/** Adds the states that a link or a notification can lead to: signed out, and not found. */
export function OrderQueryContent({ query, skeleton, children }: Props): ReactNode {
  return (
    <RoleGuard requiredRole="customer" signInMessage="Sign in to see this order.">
      {hasErrorCode(query.error, "not_found", "invalid_input") ? (
        <EmptyState
          icon={ReceiptText}
          title="We can't find that order"
          message="It may belong to another account."
          action={{ label: "See your orders", onPress: () => router.dismissTo("/orders") }}
        />
      ) : (
        <QueryContent query={query} errorTitle="We couldn't load this order" skeleton={skeleton}>
          {children}
        </QueryContent>
      )}
    </RoleGuard>
  );
}
