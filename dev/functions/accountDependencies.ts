import type { AccountDependencies } from "../../functions/src/accounts/accountDependencies";
import { TEST_LOGIN_CODE } from "../testLogins";

export function createDevAccountDependencies(): AccountDependencies {
  return { generateSignInCode: () => TEST_LOGIN_CODE };
}
