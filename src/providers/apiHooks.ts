import type { CallInput, CallName, CallOutput } from "@/domain/api";
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useServices } from "./ServicesProvider";

type QueryOptions<Name extends CallName> = Omit<
  UseQueryOptions<CallOutput<Name>>,
  "queryKey" | "queryFn"
>;

/** Reads through a call. Every query key in the app starts with its call's name: `[name, input]`. */
export function useApiQuery<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
  options?: QueryOptions<Name>,
): UseQueryResult<CallOutput<Name>> {
  const { api } = useServices();
  return useQuery({ queryKey: [name, input], queryFn: () => api.call(name, input), ...options });
}

/** Marks the results of `callNames` as stale, and resolves when those on screen have refetched. */
export function invalidateCalls(queryClient: QueryClient, callNames: CallName[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => callNames.some((callName) => callName === queryKey[0]),
  });
}

type MutationOptions<Name extends CallName> = Omit<
  UseMutationOptions<CallOutput<Name>, Error, CallInput<Name>>,
  "mutationFn" | "onSettled"
> & {
  /** The calls to refetch afterwards. */
  invalidates?: CallName[];
};

export type ApiMutation<Name extends CallName> = UseMutationResult<
  CallOutput<Name>,
  Error,
  CallInput<Name>
>;

/** Writes through a call. After a success it stays pending until `invalidates` have refetched. */
export function useApiMutation<Name extends CallName>(
  name: Name,
  { invalidates = [], ...options }: MutationOptions<Name> = {},
): ApiMutation<Name> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => api.call(name, input),
    async onSettled(_output, error) {
      // A failure also refetches: a call that timed out may have taken effect.
      const refetch = invalidateCalls(queryClient, invalidates);
      if (!error) await refetch;
    },
    ...options,
  });
}
