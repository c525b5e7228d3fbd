import {
  ApiError,
  hasErrorCode,
  type CallInput,
  type CallName,
  type ErrorCode,
} from "@/domain/api";
import {
  describeChanges,
  mergeEdits,
  UNSAVED_REVISION,
  type MergeRules,
  type Revisioned,
} from "@/domain/revisions";
import { invalidateCalls, useApiMutation } from "@/providers";
import { showToast } from "@/ui";
import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import type { FieldPath, UseFormReturn } from "react-hook-form";
import type { EditConflict } from "./ConflictSheet";

export type SaveOptions<Name extends CallName, Input extends CallInput<Name> & Revisioned> = {
  callName: Name;
  form: UseFormReturn<Input>;
  /** The record as last fetched, or undefined when it does not exist. */
  storedInput: Input | undefined;
  /** Includes the call that fetches `storedInput`. */
  invalidates: CallName[];
  mergeRules: MergeRules<Input>;
  /** What the user calls the record: "dish". */
  recordLabel: string;
  /** The refusals to show beside a field. */
  fieldNamesByErrorCode?: Partial<Record<ErrorCode, FieldPath<Input>>>;
  getSavedMessage(): string;
};

type RevisionedSave = {
  submitForm(): void;
  isSaving: boolean;
  /** A failure that neither a field nor `conflict` shows. */
  error: Error | null;
  /** True once the record is saved or the edit is discarded. */
  isFinished: boolean;
  conflict: EditConflict | null;
};

/** Saves `form`. No outcome changes the form's values, so nothing that was typed is lost. */
export function useRevisionedSave<
  Name extends CallName,
  Input extends CallInput<Name> & Revisioned,
>({
  callName,
  form,
  storedInput,
  invalidates,
  mergeRules,
  recordLabel,
  fieldNamesByErrorCode = {},
  getSavedMessage,
}: SaveOptions<Name, Input>): RevisionedSave {
  const queryClient = useQueryClient();
  const [isDiscarded, setIsDiscarded] = useState(false);

  function findRefusedField(failure: Error | null): FieldPath<Input> | undefined {
    return failure instanceof ApiError ? fieldNamesByErrorCode[failure.errorCode] : undefined;
  }

  const { mutate, reset, isPending, isSuccess, error } = useApiMutation(callName, {
    invalidates,
    onSuccess: () => showToast(getSavedMessage()),
    async onError(failure) {
      const fieldName = findRefusedField(failure);
      if (fieldName) form.setError(fieldName, { message: failure.message }, { shouldFocus: true });
      // The mutation stays pending until `storedInput` holds the other edit.
      if (hasErrorCode(failure, "edit_conflict")) await invalidateCalls(queryClient, invalidates);
    },
  });

  function getConflict(): EditConflict {
    const base = form.formState.defaultValues as Input;

    function saveMergedInput(): void {
      // Unparsed, like `base`: parsing would make a reformatted phone number look like an edit.
      const local = form.getValues();
      mutate(
        storedInput
          ? mergeEdits(mergeRules, { base, local, remote: storedInput })
          : { ...local, revision: UNSAVED_REVISION },
      );
    }

    return {
      recordLabel,
      remoteChanges: storedInput ? describeChanges(mergeRules, base, storedInput) : null,
      onSave: form.handleSubmit(saveMergedInput, reset),
      onDiscard: () => setIsDiscarded(true),
      onClose: reset,
    };
  }

  const hasConflict = hasErrorCode(error, "edit_conflict");
  return {
    submitForm: form.handleSubmit((input) => mutate(input)),
    isSaving: isPending,
    error: hasConflict || findRefusedField(error) ? null : error,
    isFinished: isSuccess || isDiscarded,
    conflict: hasConflict && !isDiscarded ? getConflict() : null,
  };
}
