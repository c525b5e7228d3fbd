import { ApiError } from "@/domain/api";
import { LIMITS } from "@/domain/limits";
import { invalidateCalls, useServices } from "@/providers";
import { reportError } from "@/services/reportError";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

export type AppleSignInMutation = UseMutationResult<void, Error, void>;

/** The mutation also succeeds when the user cancels Apple's prompt. */
export function useAppleSignIn(): AppleSignInMutation {
  const { api, appleSignIn, authentication } = useServices();
  const queryClient = useQueryClient();

  async function saveNameIfMissing(fullName: string): Promise<void> {
    const profile = await api.call("getProfile", {});
    if (profile.name !== "") return;
    await api.call("updateProfile", { name: fullName.slice(0, LIMITS.nameLength) });
    await invalidateCalls(queryClient, ["getProfile"]);
  }

  async function signIn(): Promise<void> {
    const credential = await appleSignIn.requestCredential();
    if (!credential) return;
    await authentication.signInWithApple(credential);
    if (credential.fullName) await saveNameIfMissing(credential.fullName);
  }

  function handleFailure(error: unknown): never {
    if (error instanceof ApiError) throw error;
    void reportError(api, error, "exception");
    throw new ApiError("internal", "Apple sign-in didn't work. Try again, or use your email.");
  }

  return useMutation({ mutationFn: () => signIn().catch(handleFailure) });
}
