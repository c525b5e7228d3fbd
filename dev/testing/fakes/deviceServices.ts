import type { BackendServices, Services } from "@/services/services";
import { createFakeAlertPlayer } from "./alertPlayer";
import { createFakeAppleSignIn } from "./appleSignIn";
import { createFakeDateTimePickers } from "./dateTimePickers";
import { createFakeFilePicker } from "./filePicker";
import { createFakeFileSharing } from "./fileSharing";
import { createFakeGeolocation } from "./geolocation";
import { createFakeMaps } from "./maps";
import { createFakeNetworkMonitor } from "./networkMonitor";
import { createFakePaymentBrowser } from "./paymentBrowser";
import { createFakePhotoPicker } from "./photoPicker";
import { createFakePrinter } from "./printer";
import { createFakePushNotifications } from "./pushNotifications";

export function createFakeDeviceServices(): Omit<Services, keyof BackendServices> {
  return {
    alertPlayer: createFakeAlertPlayer(),
    appleSignIn: createFakeAppleSignIn(),
    dateTimePickers: createFakeDateTimePickers(),
    filePicker: createFakeFilePicker(),
    fileSharing: createFakeFileSharing(),
    geolocation: createFakeGeolocation(),
    maps: createFakeMaps(),
    networkMonitor: createFakeNetworkMonitor(),
    paymentBrowser: createFakePaymentBrowser(),
    photoPicker: createFakePhotoPicker(),
    printer: createFakePrinter(),
    pushNotifications: createFakePushNotifications(),
  };
}
