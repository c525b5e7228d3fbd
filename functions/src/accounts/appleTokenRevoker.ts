const IDENTITY_TOOLKIT_URL = "https://identitytoolkit.googleapis.com";
const REQUEST_TIMEOUT_MS = 8000;

export type AppleRevocation = {
  /** From a new Sign in with Apple prompt. Apple accepts it once, within five minutes. */
  authorisationCode: string;
  /** The Firebase ID token of the account that is linked to Apple. */
  idToken: string;
};

export type AppleTokenRevoker = { revokeToken(revocation: AppleRevocation): Promise<void> };

export type AppleRevokerConfig = { firebaseApiKey: string; iosBundleId: string };

/** The Admin SDK has no revocation method, so this calls the endpoint that the iOS SDK uses. */
export function createAppleTokenRevoker(
  { firebaseApiKey, iosBundleId }: AppleRevokerConfig,
  baseUrl = IDENTITY_TOOLKIT_URL,
): AppleTokenRevoker {
  return {
    async revokeToken({ authorisationCode, idToken }) {
      const response = await fetch(`${baseUrl}/v2/accounts:revokeToken`, {
        method: "POST",
        headers: {
          "Content-Type": "application/json",
          "X-Goog-Api-Key": firebaseApiKey,
          "X-Ios-Bundle-Identifier": iosBundleId,
        },
        body: JSON.stringify({
          providerId: "apple.com",
          tokenType: "CODE",
          token: authorisationCode,
          idToken,
        }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (!response.ok) {
        throw new Error(
          `Apple token revocation failed: status=${response.status}, body=${await response.text()}`,
        );
      }
    },
  };
}
