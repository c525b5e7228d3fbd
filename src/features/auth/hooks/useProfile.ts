import type { Profile } from "@/domain/accounts";
import { useApiMutation, useApiQuery, type ApiMutation } from "@/providers";
import { useSession } from "@/stores";
import { useQueryClient, type UseQueryResult } from "@tanstack/react-query";

const STALE_TIME_MS = 60_000;

/** `data` is undefined while signed out. */
export function useProfileQuery(): UseQueryResult<Profile> {
  const session = useSession();
  return useApiQuery("getProfile", {}, { enabled: session !== null, staleTime: STALE_TIME_MS });
}

export function useProfileMutation(): ApiMutation<"updateProfile"> {
  const queryClient = useQueryClient();
  return useApiMutation("updateProfile", {
    onSuccess: (profile) => queryClient.setQueryData(["getProfile", {}], profile),
  });
}
