// In a browser this defines `globalThis.expo`, which expo-audio reads as soon as it is evaluated.
import "expo-modules-core";
import "./preview.css";

import { registerApp } from "@/registerApp";
import { createGeolocation } from "@/services/geolocation";
import { createPhotoPicker } from "@/services/photoPicker";
import { createDevAlertPlayer } from "./services/alertPlayer";
import { createDevBackendServices } from "./services/backendServices";
import { createDevAppleSignIn } from "./services/appleSignIn";
import { createDevDateTimePickers } from "./services/dateTimePickers";
import { createDevFilePicker } from "./services/filePicker";
import { createDevFileSharing } from "./services/fileSharing";
import { createDevMaps } from "./services/maps";
import { createDevNetworkMonitor } from "./services/networkMonitor";
import { createDevPaymentBrowser } from "./services/paymentBrowser";
import { createDevPrinter } from "./services/printer";
import { createDevPushNotifications } from "./services/pushNotifications";
import { reportDevUncaughtErrors } from "./services/reportError";

const backendServices = createDevBackendServices();
reportDevUncaughtErrors(backendServices.api);

registerApp({
  ...backendServices,
  alertPlayer: createDevAlertPlayer(),
  appleSignIn: createDevAppleSignIn(),
  dateTimePickers: createDevDateTimePickers(),
  filePicker: createDevFilePicker(),
  fileSharing: createDevFileSharing(),
  geolocation: createGeolocation(),
  maps: createDevMaps(),
  networkMonitor: createDevNetworkMonitor(),
  paymentBrowser: createDevPaymentBrowser(),
  photoPicker: createPhotoPicker(),
  printer: createDevPrinter(),
  pushNotifications: createDevPushNotifications(),
});
