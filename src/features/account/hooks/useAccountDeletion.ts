import { hasErrorCode, type CallOutput } from "@/domain/api";
import { useServices } from "@/providers";
import type { Services } from "@/services/services";
import { showToast } from "@/ui";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { router } from "expo-router";

const DELETED_MESSAGE = "Your account has been deleted.";
const APPLE_REVOCATION_ADVICE = "You can also remove Lantern Lane in your Apple Account settings.";

/** Shows Apple's prompt only when the server asks for it. Returns null when the user cancels it. */
async function requestDeletion({
  api,
  appleSignIn,
}: Services): Promise<CallOutput<"deleteAccount"> | null> {
  const isAppleSignInAvailable = appleSignIn.isAvailable;
  try {
    return await api.call("deleteAccount", {
      isAppleSignInAvailable,
      appleAuthorisationCode: null,
    });
  } catch (error) {
    if (!hasErrorCode(error, "apple_authorisation_required")) throw error;
  }
  const credential = await appleSignIn.requestCredential();
  if (!credential) return null;
  return api.call("deleteAccount", {
    isAppleSignInAvailable,
    appleAuthorisationCode: credential.authorisationCode,
  });
}

export function useAccountDeletion(): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({
    async mutationFn() {
      const result = await requestDeletion(services);
      if (!result) return;
      await services.authentication.signOut();
      router.dismissTo("/account");
      showToast(
        result.needsManualAppleRevocation
          ? `${DELETED_MESSAGE} ${APPLE_REVOCATION_ADVICE}`
          : DELETED_MESSAGE,
      );
    },
  });
}
