import { registerApp } from "@/registerApp";
import { createAlertPlayer } from "@/services/alertPlayer";
import { createGeolocation } from "@/services/geolocation";
import { createPhotoPicker } from "@/services/photoPicker";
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

registerApp({
  ...createDevBackendServices(),
  alertPlayer: createAlertPlayer(),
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
