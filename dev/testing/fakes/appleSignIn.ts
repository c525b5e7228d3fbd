import type { AppleCredential, AppleSignIn } from "@/services/appleSignIn";
import { FakeAppleButton } from "../../services/FakeAppleButton";

export const FAKE_APPLE_CREDENTIAL: AppleCredential = {
  identityToken: "fake-identity-token",
  rawNonce: "fake-nonce",
  authorisationCode: "fake-authorisation-code",
  fullName: "Alex Appleseed",
};

export function createFakeAppleSignIn(overrides: Partial<AppleSignIn> = {}): AppleSignIn {
  return {
    isAvailable: true,
    SignInButton: FakeAppleButton,
    requestCredential: async () => FAKE_APPLE_CREDENTIAL,
    ...overrides,
  };
}
