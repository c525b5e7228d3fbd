import {
  ApiError,
  hasErrorCode,
  UNEXPECTED_ERROR_MESSAGE,
  type CallInput,
  type CallName,
  type CallOutput,
  type ErrorCode,
} from "@/domain/api";
import axios, { isAxiosError } from "axios";
import pTimeout, { TimeoutError } from "p-timeout";

const DEFAULT_TIMEOUT_MS = 15_000;

export type ApiClient = {
  /** Every failure is an `ApiError`. */
  call<Name extends CallName>(name: Name, input: CallInput<Name>): Promise<CallOutput<Name>>;
};

type ApiClientOptions = {
  functionsUrl: string;
  /** Resolves to null when signed out. */
  getIdToken(forceRefresh: boolean): Promise<string | null>;
  timeoutMs?: number;
};

type CallableErrorBody = { error?: { message: string; details?: { errorCode?: ErrorCode } } };

function convertToApiError(error: unknown): ApiError {
  const response = isAxiosError<CallableErrorBody | undefined>(error) ? error.response : undefined;
  const refusal = response?.data?.error;

  if (refusal?.details?.errorCode) return new ApiError(refusal.details.errorCode, refusal.message);
  if (response?.status === 401) return new ApiError("unauthenticated", "Please sign in again.");
  if (refusal) return new ApiError("internal", UNEXPECTED_ERROR_MESSAGE);
  if (error instanceof TimeoutError) {
    return new ApiError("timeout", "This is taking too long. Please try again.");
  }
  return new ApiError(
    "unreachable",
    "We can't reach the shop. Check your connection and try again.",
  );
}

export function createApiClient({
  functionsUrl,
  getIdToken,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: ApiClientOptions): ApiClient {
  async function postCall<Output>(
    name: CallName,
    input: unknown,
    forceTokenRefresh: boolean,
  ): Promise<Output> {
    const abortController = new AbortController();

    async function sendRequest(): Promise<Output> {
      const idToken = await getIdToken(forceTokenRefresh);
      const { data } = await axios.post<{ result?: Output }>(
        `${functionsUrl}/api/${name}`,
        { data: input },
        {
          headers: idToken ? { Authorization: `Bearer ${idToken}` } : {},
          signal: abortController.signal,
        },
      );
      // A captive Wi-Fi portal answers with status 200 and its own page.
      if (data.result === undefined) throw new Error(`Response has no result: callName=${name}`);
      return data.result;
    }

    try {
      // axios's `timeout` excludes the token refresh, and Android reports it as a network error.
      return await pTimeout(sendRequest(), { milliseconds: timeoutMs });
    } catch (error) {
      abortController.abort();
      throw convertToApiError(error);
    }
  }

  return {
    async call(name, input) {
      try {
        return await postCall(name, input, false);
      } catch (error) {
        // The SDK judges token expiry by the device clock, which can be wrong.
        if (hasErrorCode(error, "unauthenticated")) return postCall(name, input, true);
        throw error;
      }
    },
  };
}
