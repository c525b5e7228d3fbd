import { getUserMessage, type CallInput, type CallName } from "@/domain/api";
import { useApiMutation, type ApiMutation } from "@/providers";
import { playTapHaptic, showToast } from "@/ui";

type ToggleCallName = "setAvailability" | "setCategoryActive" | "setDealActive";

type Options<Name extends ToggleCallName> = {
  targetId: string;
  /** Names the target in the failure message. */
  targetName: string;
  invalidates: CallName[];
  onSuccess?(input: CallInput<Name>): void;
};

/** The mutation behind a switch. Changes to one target run in sequence, so the last tap wins. */
export function useToggleMutation<Name extends ToggleCallName>(
  callName: Name,
  { targetId, targetName, invalidates, onSuccess }: Options<Name>,
): ApiMutation<Name> {
  return useApiMutation(callName, {
    // A new key resets the hook when the list recycles a row for another target.
    mutationKey: [callName, targetId],
    scope: { id: targetId },
    invalidates,
    onMutate: playTapHaptic,
    onSuccess: (_output, input) => onSuccess?.(input),
    onError: (error) => showToast(`We couldn't change ${targetName}. ${getUserMessage(error)}`),
  });
}
