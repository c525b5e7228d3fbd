import AsyncStorage from "@react-native-async-storage/async-storage";
import { initializeApp, type FirebaseOptions } from "firebase/app";
import {
  getReactNativePersistence,
  initializeAuth,
  type Auth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from "firebase/auth";

// The React Native build exports this function, but the package's type declarations omit it.
declare module "firebase/auth" {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function initialiseFirebaseAuth(
  options: FirebaseOptions,
  persistence: Persistence = getReactNativePersistence(AsyncStorage),
): Auth {
  return initializeAuth(initializeApp(options), { persistence });
}
