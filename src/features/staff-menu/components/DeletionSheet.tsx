import type { CallName } from "@/domain/api";
import { useApiMutation } from "@/providers";
import { ConfirmationSheet, showToast } from "@/ui";
import { useState, type ReactNode } from "react";

type Props = {
  callName: "deleteCategory" | "deleteMenuItem" | "deleteDeal";
  invalidates: CallName[];
  record: { id: string; name: string };
  /** Sentences that say what the deletion changes. */
  effects: string[];
  onDeleted?(): void;
  onClose(): void;
};

export function DeletionSheet({
  callName,
  invalidates,
  record: { id, name },
  effects,
  onDeleted,
  onClose,
}: Props): ReactNode {
  // The refetch after the deletion changes `effects` just before the sheet closes.
  const [message] = useState([...effects, "Past orders won't change."].join(" "));
  const { mutate, isPending, error } = useApiMutation(callName, { invalidates });

  function handleSuccess(): void {
    showToast(`${name} deleted`);
    onClose();
    onDeleted?.();
  }

  return (
    <ConfirmationSheet
      title={`Delete ${name}?`}
      message={message}
      confirmLabel="Delete"
      cancelLabel="Keep it"
      isLoading={isPending}
      error={error}
      onConfirm={() => mutate({ id }, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}
