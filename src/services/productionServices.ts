import { readConfiguration } from "@/lib/configuration";
import { initialiseFirebaseAuth } from "@/lib/firebase";
import { createBackendServices } from "./backendServices";
import { createAlertPlayer } from "./alertPlayer";
import { createAppleSignIn } from "./appleSignIn";
import { createDateTimePickers } from "./dateTimePickers";
import { createFilePicker } from "./filePicker";
import { createFileSharing } from "./fileSharing";
import { createGeolocation } from "./geolocation";
import { createMaps } from "./maps";
import { createNetworkMonitor } from "./networkMonitor";
import { createPaymentBrowser } from "./paymentBrowser";
import { createPhotoPicker } from "./photoPicker";
import { createPrinter } from "./printer";
import { createPushNotifications } from "./pushNotifications";
import type { Services } from "./services";

export function createProductionServices(): Services {
  const { firebaseOptions, functionsUrl } = readConfiguration();
  return {
    ...createBackendServices(initialiseFirebaseAuth(firebaseOptions), functionsUrl),
    alertPlayer: createAlertPlayer(),
    appleSignIn: createAppleSignIn(),
    dateTimePickers: createDateTimePickers(),
    filePicker: createFilePicker(),
    fileSharing: createFileSharing(),
    geolocation: createGeolocation(),
    maps: createMaps(),
    networkMonitor: createNetworkMonitor(),
    paymentBrowser: createPaymentBrowser(),
    photoPicker: createPhotoPicker(),
    printer: createPrinter(),
    pushNotifications: createPushNotifications(),
  };
}
