import type {
  AppleRevocation,
  AppleTokenRevoker,
} from "../../functions/src/accounts/appleTokenRevoker";

export type FakeAppleTokenRevoker = AppleTokenRevoker & { revocations: AppleRevocation[] };

/** Records revocations, which the Auth emulator does not implement. */
export function createFakeAppleTokenRevoker(): FakeAppleTokenRevoker {
  const revocations: AppleRevocation[] = [];
  return {
    revocations,
    async revokeToken(revocation) {
      revocations.push(revocation);
    },
  };
}
