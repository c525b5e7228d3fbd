import type { CallInput, CallName } from "@/domain/api";
import type { EmulatorUser } from "../../emulatorClients";
import type { TestBackend } from "../testBackend";

/** `backend` holds the demo shop. `customer` is new for each sample. */
export type SampleContext = { backend: TestBackend; manager: EmulatorUser; customer: EmulatorUser };

/** Each factory creates whatever its call needs, and returns an input with which the call succeeds. */
export type InputFactories = {
  [Name in CallName]: (context: SampleContext) => CallInput<Name> | Promise<CallInput<Name>>;
};
