import { apiContract, type CallInput, type CallName } from "@/domain/api";
import { DEMO_CATEGORIES, DEMO_DEALS } from "../../seed/demoShop";
import { buildSettings } from "../builders";
import type { TestBackend } from "../testBackend";
import { customerInputs } from "./customerInputs";
import { managementInputs } from "./managementInputs";
import { orderInputs } from "./orderInputs";
import type { InputFactories } from "./sampleContext";

const inputFactories: InputFactories = { ...customerInputs, ...managementInputs, ...orderInputs };

export const CALL_NAMES = Object.keys(apiContract) as CallName[];

type CallSample = {
  /** An input with which the call succeeds. */
  input: object;
  /** Makes the call in a role that is allowed to. */
  sendCall(input: unknown): Promise<unknown>;
};

type CallSampler = { prepareCall(callName: CallName): Promise<CallSample> };

/** Seeds the demo shop into `backend`, and returns a source of valid samples for every call. */
export async function createCallSampler(backend: TestBackend): Promise<CallSampler> {
  await backend.seed({ settings: buildSettings(), categories: DEMO_CATEGORIES, deals: DEMO_DEALS });
  const manager = await backend.createUser("manager");
  return {
    async prepareCall(callName) {
      const customer = await backend.createUser("customer");
      const { api } = ["public", "customer"].includes(apiContract[callName].role)
        ? customer
        : manager;
      return {
        input: await inputFactories[callName]({ backend, manager, customer }),
        sendCall: (input) => api.call(callName, input as CallInput<CallName>),
      };
    },
  };
}
