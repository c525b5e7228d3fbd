import type { ApiError } from "@/domain/api";

/** Waits for concurrent API calls, and returns "success" or the `errorCode` of each, sorted. */
export async function listOutcomes(calls: Promise<unknown>[]): Promise<string[]> {
  const outcomes = calls.map((call) =>
    call.then(
      () => "success",
      (error: ApiError) => error.errorCode,
    ),
  );
  return (await Promise.all(outcomes)).sort();
}
