/**
 * `fail_before` rejects without making the call, `fail_after` rejects after it has taken effect,
 * and `no_response` makes the call and never settles.
 */
export type Fault = "fail_before" | "fail_after" | "no_response";

type AsyncMethod = (...parameters: never[]) => Promise<unknown>;

async function callWithFault(
  fault: Fault | null,
  makeCall: () => Promise<unknown>,
): Promise<unknown> {
  if (fault === null) return makeCall();
  if (fault !== "fail_before") await makeCall();
  if (fault === "no_response") return new Promise(() => undefined);
  throw new Error(`Injected fault: fault=${fault}`);
}

/** Returns a copy of `service` that asks `selectFault` before each call. */
export function injectFaults<Service extends Record<string, AsyncMethod>>(
  service: Service,
  selectFault: (methodName: keyof Service) => Fault | null,
): Service {
  const methods = Object.entries(service).map(([methodName, method]) => [
    methodName,
    (...parameters: never[]) => callWithFault(selectFault(methodName), () => method(...parameters)),
  ]);
  return Object.fromEntries(methods);
}

/** Returns a copy of `service` whose first call of `faultyMethodName` has `fault`. */
export function injectSingleFault<Service extends Record<string, AsyncMethod>>(
  service: Service,
  faultyMethodName: keyof Service,
  fault: Fault,
): Service {
  const remainingFaults = [fault];
  return injectFaults(service, (methodName) =>
    methodName === faultyMethodName ? (remainingFaults.pop() ?? null) : null,
  );
}
