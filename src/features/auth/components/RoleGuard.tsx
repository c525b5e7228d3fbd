import { hasRole, type Role } from "@/domain/accounts";
import { useSessionStore } from "@/stores";
import { CardListSkeleton, EmptyState } from "@/ui";
import { router } from "expo-router";
import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";

type Props = {
  requiredRole: Role;
  /** Tells a signed-out user what signing in gives them here. */
  signInMessage: string;
  children: ReactNode;
};

/** Renders `children` for a user with `requiredRole`. The server checks the role again on each call. */
export function RoleGuard({ requiredRole, signInMessage, children }: Props): ReactNode {
  const { session, isRestored } = useSessionStore();
  if (!isRestored) return <CardListSkeleton />;
  if (!session) {
    return (
      <EmptyState
        icon={CircleUserRound}
        title="Sign in to continue"
        message={signInMessage}
        action={{ label: "Sign in", onPress: () => router.navigate("/sign-in") }}
      />
    );
  }
  if (!hasRole(session.role, requiredRole)) {
    return (
      <EmptyState
        icon={Lock}
        title={requiredRole === "manager" ? "Managers only" : "Staff only"}
        message="If you work here, ask a manager to give you access."
        action={{ label: "Back to Home", onPress: () => router.dismissTo("/") }}
      />
    );
  }
  return children;
}
