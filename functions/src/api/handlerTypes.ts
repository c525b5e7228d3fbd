import type { Role } from "@/domain/accounts";
import type { ApiContract, CallName, CallOutput, ParsedCallInput } from "@/domain/api";
import type { Dependencies } from "../dependencies";

export type Caller = { userId: string; email: string | null; role: Role; idToken: string };

export type PublicContext = Dependencies & { caller: Caller | null; ipAddress: string };
export type SignedInContext = PublicContext & { caller: Caller };

type Handler<Name extends CallName> = (
  context: ApiContract[Name]["role"] extends "public" ? PublicContext : SignedInContext,
  input: ParsedCallInput<Name>,
) => Promise<CallOutput<Name>>;

/** One handler for every call in the contract. */
export type Handlers = { [Name in CallName]: Handler<Name> };
