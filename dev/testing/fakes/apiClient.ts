import {
  apiContract,
  ApiError,
  type CallName,
  type CallOutput,
  type ParsedCallInput,
} from "@/domain/api";
import type { ApiClient } from "@/services/apiClient";

export type FakeHandlers = {
  [Name in CallName]?: (
    input: ParsedCallInput<Name>,
  ) => CallOutput<Name> | Promise<CallOutput<Name>>;
};

/** Validates input against the contract, as the server does. A call without a handler fails. */
export function createFakeApiClient(handlers: FakeHandlers): ApiClient {
  return {
    async call<Name extends CallName>(name: Name, input: unknown) {
      const handleCall = handlers[name] as ((input: unknown) => CallOutput<Name>) | undefined;
      if (!handleCall) throw new ApiError("internal", `No fake handler: callName=${name}`);
      return handleCall(apiContract[name].input.parse(input));
    },
  };
}
