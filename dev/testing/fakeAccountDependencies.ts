import type { AccountDependencies } from "../../functions/src/accounts/accountDependencies";
import { createDevAccountDependencies } from "../functions/accountDependencies";

export type FakeAccountDependencies = AccountDependencies;

export function createFakeAccountDependencies(): FakeAccountDependencies {
  return createDevAccountDependencies();
}
