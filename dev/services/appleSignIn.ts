import { createAppleSignIn, type AppleSignIn } from "@/services/appleSignIn";

export function createDevAppleSignIn(): AppleSignIn {
  return createAppleSignIn();
}
