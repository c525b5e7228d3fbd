import {
  apiContract,
  ApiError,
  UNEXPECTED_ERROR_MESSAGE,
  type CallDefinition,
  type CallName,
  type ErrorCode,
} from "@/domain/api";
import {
  HttpsError,
  type CallableRequest,
  type FunctionsErrorCode,
  type Request,
} from "firebase-functions/https";
import type { Dependencies } from "../dependencies";
import { logError } from "../logging";
import { authoriseCaller, getCaller } from "./authorisation";
import { handlers } from "./handlers";
import type { PublicContext } from "./handlerTypes";

type UntypedHandler = (context: PublicContext, input: unknown) => Promise<unknown>;

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  invalid_input: "invalid-argument",
  unauthenticated: "unauthenticated",
  permission_denied: "permission-denied",
  not_found: "not-found",
  rate_limited: "resource-exhausted",
};

function isCallName(name: string): name is CallName {
  return Object.hasOwn(apiContract, name);
}

/** Google's front end appends the peer's address. Earlier entries are the caller's own claim. */
function getIpAddress(request: Request): string {
  const forwardedAddress = request.get("x-forwarded-for")?.split(",").at(-1)?.trim();
  return forwardedAddress ?? request.socket.remoteAddress ?? "unknown";
}

async function routeRequest(
  dependencies: Dependencies,
  callName: string,
  request: CallableRequest,
): Promise<unknown> {
  if (!isCallName(callName)) {
    throw new ApiError("not_found", "This version of the app is out of date. Please update it.");
  }
  const definition: CallDefinition = apiContract[callName];
  const caller = getCaller(request);
  await authoriseCaller(dependencies.auth, caller, definition.role);

  const input = definition.input.safeParse(request.data, {
    error: () => "We couldn't read that request. Please try again.",
  });
  const firstIssue = input.error?.issues[0];
  if (firstIssue) {
    const details = { errorCode: "invalid_input", inputPath: firstIssue.path.join(".") };
    throw new HttpsError("invalid-argument", firstIssue.message, details);
  }

  // TypeScript cannot relate `handlers[callName]` to the input that was parsed for the same name.
  const handleCall = handlers[callName] as UntypedHandler;
  return handleCall(
    { ...dependencies, caller, ipAddress: getIpAddress(request.rawRequest) },
    input.data,
  );
}

/** Serves every call of the contract. The last path segment is the call's name: `/api/getMenu`. */
export async function handleApiRequest(
  dependencies: Dependencies,
  request: CallableRequest,
): Promise<unknown> {
  const callName = request.rawRequest.path.split("/").at(-1) ?? "";
  try {
    return await routeRequest(dependencies, callName, request);
  } catch (error) {
    if (error instanceof HttpsError) throw error;
    if (error instanceof ApiError) {
      const { errorCode, message } = error;
      throw new HttpsError(STATUS_BY_ERROR_CODE[errorCode] ?? "failed-precondition", message, {
        errorCode,
      });
    }
    logError(`Unhandled error: callName=${callName}`, error);
    throw new HttpsError("internal", UNEXPECTED_ERROR_MESSAGE, { errorCode: "internal" });
  }
}
