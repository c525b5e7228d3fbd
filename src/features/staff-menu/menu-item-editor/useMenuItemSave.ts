import { hasErrorCode } from "@/domain/api";
import type { Category } from "@/domain/menu";
import {
  convertToMenuItemInput,
  describeMenuItemChanges,
  findMenuItem,
  mergeMenuItemInputs,
  UNSAVED_REVISION,
  type MenuItemInput,
} from "@/domain/menu-editing";
import { invalidateCalls, useApiMutation } from "@/providers";
import { showToast } from "@/ui";
import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { MENU_CALL_NAMES } from "../hooks/useStaffMenu";
import type { EditConflict } from "./ConflictSheet";

type MenuItemSave = {
  submitForm(): void;
  isSaving: boolean;
  error: Error | null;
  /** True once the item is saved or the edit is discarded. */
  isFinished: boolean;
  conflict: EditConflict | null;
};

/** Saves `form`. No outcome changes the form's values, so nothing that was typed is lost. */
export function useMenuItemSave(
  form: UseFormReturn<MenuItemInput>,
  initialInput: MenuItemInput,
  categories: Category[],
): MenuItemSave {
  const queryClient = useQueryClient();
  const [isDiscarded, setIsDiscarded] = useState(false);
  const { mutate, reset, isPending, isSuccess, error } = useApiMutation("saveMenuItem", {
    invalidates: MENU_CALL_NAMES,
    onSuccess: (_output, { name }) => showToast(`${name} saved`),
    async onError(saveError) {
      if (hasErrorCode(saveError, "already_exists")) {
        form.setError("name", { message: saveError.message }, { shouldFocus: true });
      }
      // The mutation stays pending until `categories` holds the other edit.
      if (hasErrorCode(saveError, "edit_conflict")) {
        await invalidateCalls(queryClient, ["getStaffMenu"]);
      }
    },
  });

  function getConflict(): EditConflict {
    const storedItem = findMenuItem(categories, initialInput.id);
    const remoteInput = storedItem ? convertToMenuItemInput(storedItem) : null;
    return {
      remoteChanges: remoteInput && describeMenuItemChanges(initialInput, remoteInput),
      onSave: form.handleSubmit((input) =>
        mutate(
          remoteInput
            ? mergeMenuItemInputs(initialInput, input, remoteInput)
            : { ...input, revision: UNSAVED_REVISION },
        ),
      ),
      onDiscard: () => setIsDiscarded(true),
      onClose: reset,
    };
  }

  return {
    submitForm: form.handleSubmit((input) => mutate(input)),
    isSaving: isPending,
    error,
    isFinished: isSuccess || isDiscarded,
    conflict: hasErrorCode(error, "edit_conflict") && !isDiscarded ? getConflict() : null,
  };
}
