import { RoleGuard } from "@/features/auth";
import { OrderMonitor } from "@/features/staff-orders";
import { Stack } from "expo-router";
import type { ReactNode } from "react";

export function StaffLayout(): ReactNode {
  return (
    <RoleGuard requiredRole="staff" signInMessage="Use your work email to open staff mode.">
      <OrderMonitor>
        <Stack screenOptions={{ headerShown: false }} />
      </OrderMonitor>
    </RoleGuard>
  );
}

export function ManagerLayout(): ReactNode {
  return (
    <RoleGuard requiredRole="manager" signInMessage="Use your work email to manage the shop.">
      <Stack screenOptions={{ headerShown: false }} />
    </RoleGuard>
  );
}
