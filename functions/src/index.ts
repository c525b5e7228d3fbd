import { onInit } from "firebase-functions/core";
import { declareConfiguration, readConfiguration } from "./configuration";
import { createFunctions } from "./createFunctions";
import type { Dependencies } from "./dependencies";
import { createProductionDependencies } from "./productionDependencies";

const { secrets } = declareConfiguration();

let dependencies: Dependencies;
onInit(() => {
  dependencies = createProductionDependencies(readConfiguration());
});

export const { api, photos, reconcileOrders } = createFunctions(() => dependencies, secrets);
