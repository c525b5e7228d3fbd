export { invalidateCalls, useApiMutation, useApiQuery, type ApiMutation } from "./apiHooks";
export { useConnectivity } from "./connectivity";
export { QueryProvider } from "./QueryProvider";
export { ServicesProvider, useServices } from "./ServicesProvider";
