import { apiContract, type CallName } from "@/domain/api";
import { invalidateCalls, useServices } from "@/providers";
import { clearAccountStores, useSessionStore } from "@/stores";
import { useQueryClient, type Query } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAccountSync } from "./useAccountSync";

function isAccountQuery({ queryKey }: Query): boolean {
  const definition = apiContract[queryKey[0] as CallName];
  return definition?.role !== "public";
}

/** Copies the session into its store, and drops an account's data when it signs out. */
export function useSessionSync(): void {
  const { authentication } = useServices();
  const queryClient = useQueryClient();
  useAccountSync();

  useEffect(
    () =>
      authentication.subscribeToSession((session) => {
        const previousState = useSessionStore.getState();
        const hasAccountChanged =
          previousState.isRestored && previousState.session?.userId !== session?.userId;
        // Also at sign-in: a save that finishes after sign-out writes its result back to the cache.
        if (session === null || hasAccountChanged) {
          queryClient.removeQueries({ predicate: isAccountQuery });
        }
        // A basket filled while signed out is kept at sign-in.
        if (hasAccountChanged && previousState.session) clearAccountStores();
        useSessionStore.setState({ session, isRestored: true });
        if (hasAccountChanged) void invalidateCalls(queryClient, ["getDeals"]);
      }),
    [authentication, queryClient],
  );
}
