import { createAppleSignIn, type AppleSignIn } from "@/services/appleSignIn";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";
import { FakeAppleButton } from "./FakeAppleButton";

const USER_ID_STORAGE_KEY = "fakeAppleUserId";

/** Each browser has one fake Apple Account, so a later sign-in opens the same account. */
function getAppleUserId(): string {
  const appleUserId = localStorage.getItem(USER_ID_STORAGE_KEY) ?? randomUUID().slice(0, 8);
  localStorage.setItem(USER_ID_STORAGE_KEY, appleUserId);
  return appleUserId;
}

const browserAppleSignIn: AppleSignIn = {
  isAvailable: true,
  SignInButton: FakeAppleButton,
  async requestCredential() {
    const isFirstAuthorisation = localStorage.getItem(USER_ID_STORAGE_KEY) === null;
    const appleUserId = getAppleUserId();
    const claims = {
      sub: appleUserId,
      email: `apple-${appleUserId}@example.com`,
      email_verified: true,
    };
    return {
      // The Auth emulator accepts the claims as JSON in place of a signed token.
      identityToken: JSON.stringify(claims),
      rawNonce: randomUUID(),
      authorisationCode: "fake-authorisation-code",
      fullName: isFirstAuthorisation ? "Alex Appleseed" : null,
    };
  },
};

export function createDevAppleSignIn(): AppleSignIn {
  return Platform.OS === "web" ? browserAppleSignIn : createAppleSignIn();
}
