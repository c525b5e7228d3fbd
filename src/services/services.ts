import type { AlertPlayer } from "./alertPlayer";
import type { ApiClient } from "./apiClient";
import type { AppleSignIn } from "./appleSignIn";
import type { Authentication } from "./authentication";
import type { DateTimePickers } from "./dateTimePickers";
import type { FilePicker } from "./filePicker";
import type { FileSharing } from "./fileSharing";
import type { Geolocation } from "./geolocation";
import type { Maps } from "./maps";
import type { NetworkMonitor } from "./networkMonitor";
import type { PaymentBrowser } from "./paymentBrowser";
import type { PhotoPicker } from "./photoPicker";
import type { Printer } from "./printer";
import type { PushNotifications } from "./pushNotifications";

export type BackendServices = {
  functionsUrl: string;
  api: ApiClient;
  authentication: Authentication;
};

/** Everything that the app uses outside its own code. Each entry point supplies its own. */
export type Services = BackendServices & {
  alertPlayer: AlertPlayer;
  appleSignIn: AppleSignIn;
  dateTimePickers: DateTimePickers;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  geolocation: Geolocation;
  maps: Maps;
  networkMonitor: NetworkMonitor;
  paymentBrowser: PaymentBrowser;
  photoPicker: PhotoPicker;
  printer: Printer;
  pushNotifications: PushNotifications;
};
