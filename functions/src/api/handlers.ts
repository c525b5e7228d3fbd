import * as accountHandlers from "../accounts/handlers";
import * as addressHandlers from "../addresses/handlers";
import * as authHandlers from "../auth/handlers";
import * as dealHandlers from "../deals/handlers";
import * as errorReportHandlers from "../error-reports/handlers";
import * as geocodingHandlers from "../geocoding/handlers";
import * as menuHandlers from "../menu/handlers";
import * as orderHandlers from "../orders/handlers";
import * as photoHandlers from "../photos/handlers";
import * as pushHandlers from "../push/handlers";
import * as reportHandlers from "../reports/handlers";
import * as settingsHandlers from "../settings/handlers";
import * as teamHandlers from "../team/handlers";
import type { Handlers } from "./handlerTypes";

export const handlers: Handlers = {
  ...accountHandlers,
  ...addressHandlers,
  ...authHandlers,
  ...dealHandlers,
  ...errorReportHandlers,
  ...geocodingHandlers,
  ...menuHandlers,
  ...orderHandlers,
  ...photoHandlers,
  ...pushHandlers,
  ...reportHandlers,
  ...settingsHandlers,
  ...teamHandlers,
};
