import { registerApp } from "@/registerApp";
import { createProductionServices } from "@/services/productionServices";
import { reportUncaughtErrors } from "@/services/reportError";

const services = createProductionServices();
reportUncaughtErrors(services.api);
registerApp(services);
