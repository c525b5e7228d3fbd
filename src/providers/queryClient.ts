import { hasErrorCode } from "@/domain/api";
import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";
import { useReachabilityStore } from "./connectivity";
import { PERSISTED_CALL_NAMES } from "./queryPersistence";

export function createQueryClient(): QueryClient {
  function recordFailure(error: Error): void {
    if (hasErrorCode(error, "unreachable", "timeout")) {
      useReachabilityStore.setState({ isBackendReachable: false });
    }
  }

  function recordSuccess(): void {
    if (useReachabilityStore.getState().isBackendReachable) return;
    useReachabilityStore.setState({ isBackendReachable: true });
    void queryClient.invalidateQueries({ predicate: ({ state }) => state.status === "error" });
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: recordFailure, onSuccess: recordSuccess }),
    mutationCache: new MutationCache({ onError: recordFailure }),
    defaultOptions: {
      // An offline call fails at once. By default it would wait, and run later without being asked.
      queries: { networkMode: "always", refetchOnReconnect: "always", retry: false },
      mutations: { networkMode: "always" },
    },
  });
  for (const callName of PERSISTED_CALL_NAMES) {
    queryClient.setQueryDefaults([callName], { gcTime: Infinity });
  }
  return queryClient;
}
