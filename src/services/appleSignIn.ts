export type AppleSignIn = object;

export function createAppleSignIn(): AppleSignIn {
  return {};
}
