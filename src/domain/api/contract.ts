import type { z } from "zod";
import { accountCalls } from "./calls/accounts";
import { addressCalls } from "./calls/addresses";
import { authCalls } from "./calls/auth";
import { checkoutCalls } from "./calls/checkout";
import { dealCalls } from "./calls/deals";
import { errorReportCalls } from "./calls/errorReports";
import { geocodingCalls } from "./calls/geocoding";
import { menuCalls } from "./calls/menu";
import { orderCalls } from "./calls/orders";
import { photoCalls } from "./calls/photos";
import { pushCalls } from "./calls/push";
import { reportCalls } from "./calls/reports";
import { settingsCalls } from "./calls/settings";
import { teamCalls } from "./calls/team";

/** Every call. The router validates and authorises from it, and the client takes its types from it. */
export const apiContract = {
  ...accountCalls,
  ...addressCalls,
  ...authCalls,
  ...checkoutCalls,
  ...dealCalls,
  ...errorReportCalls,
  ...geocodingCalls,
  ...menuCalls,
  ...orderCalls,
  ...photoCalls,
  ...pushCalls,
  ...reportCalls,
  ...settingsCalls,
  ...teamCalls,
};

export type ApiContract = typeof apiContract;
export type CallName = keyof ApiContract;
/** The input as the client sends it. */
export type CallInput<Name extends CallName> = z.input<ApiContract[Name]["input"]>;
/** The input after validation and normalisation, as a handler receives it. */
export type ParsedCallInput<Name extends CallName> = z.output<ApiContract[Name]["input"]>;
export type CallOutput<Name extends CallName> = z.output<ApiContract[Name]["output"]>;

export const FUNCTIONS_REGION = "europe-west2";
