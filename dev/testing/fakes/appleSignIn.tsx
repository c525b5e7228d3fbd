import type { AppleCredential, AppleSignIn } from "@/services/appleSignIn";
import { Button } from "react-native";

export const FAKE_APPLE_CREDENTIAL: AppleCredential = {
  identityToken: "fake-identity-token",
  rawNonce: "fake-nonce",
  authorisationCode: "fake-authorisation-code",
  fullName: "Alex Appleseed",
};

export function createFakeAppleSignIn(overrides: Partial<AppleSignIn> = {}): AppleSignIn {
  return {
    isAvailable: true,
    SignInButton: ({ onPress }) => (
      <Button title="Apple" aria-label="Continue with Apple" onPress={() => onPress()} />
    ),
    requestCredential: async () => FAKE_APPLE_CREDENTIAL,
    ...overrides,
  };
}
