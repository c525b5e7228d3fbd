import { hasErrorCode } from "@/domain/api";
import { invalidateCalls, useServices } from "@/providers";
import { useSession } from "@/stores";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useProfileQuery } from "./useProfile";

/** Applies changes made elsewhere to the session: a granted or removed role, or a deleted account. */
export function useAccountSync(): void {
  const { authentication } = useServices();
  const queryClient = useQueryClient();
  const session = useSession();
  const { data: profile, dataUpdatedAt, error } = useProfileQuery();
  const isRoleStale = session !== null && profile !== undefined && profile.role !== session.role;
  const isAccountDeleted = hasErrorCode(error, "account_deleted");

  // The session's role comes from the ID token. `dataUpdatedAt` retries a refresh that failed.
  useEffect(() => {
    if (isRoleStale) authentication.getIdToken(true).catch(() => undefined);
  }, [authentication, dataUpdatedAt, isRoleStale]);

  useEffect(() => {
    if (isAccountDeleted) void authentication.signOut();
  }, [authentication, isAccountDeleted]);

  // On an open staff screen, a refused poll is the first sign of a removed role.
  useEffect(
    () =>
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type !== "updated" || event.action.type !== "error") return;
        if (hasErrorCode(event.action.error, "permission_denied")) {
          void invalidateCalls(queryClient, ["getProfile"]);
        }
      }),
    [queryClient],
  );
}
