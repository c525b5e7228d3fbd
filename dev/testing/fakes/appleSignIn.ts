import type { AppleSignIn } from "@/services/appleSignIn";

export function createFakeAppleSignIn(): AppleSignIn {
  return {};
}
