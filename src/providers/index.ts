export { invalidateCalls, useApiMutation, useApiQuery, type ApiMutation } from "./apiHooks";
export { useConnectivity } from "./connectivity";
export { createQueryClient } from "./queryClient";
export { startQueryPersistence } from "./queryPersistence";
export { QueryProvider } from "./QueryProvider";
export { ServicesProvider, useServices } from "./ServicesProvider";
