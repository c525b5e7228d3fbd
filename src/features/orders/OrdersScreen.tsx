import { RoleGuard } from "@/features/auth";
import { Screen, TabHeader } from "@/ui";
import type { ReactNode } from "react";
import { OrderList } from "./components/OrderList";

export function OrdersScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Orders" />
      <RoleGuard
        requiredRole="customer"
        signInMessage="Track your food and order your favourites again."
      >
        <OrderList />
      </RoleGuard>
    </Screen>
  );
}
