import type { ApiMutation } from "@/providers";
import { Button, ErrorNotice, UnsavedChangesGuard } from "@/ui";
import type { ReactNode } from "react";

type Props = {
  label: string;
  mutation: ApiMutation<"updateProfile">;
  hasChanges: boolean;
  onPress(): void;
};

/** Also closes the screen after a save, and asks before it closes with unsaved changes. */
export function SaveProfileButton({ label, mutation, hasChanges, onPress }: Props): ReactNode {
  return (
    <>
      <ErrorNotice error={mutation.error} />
      <Button label={label} isLoading={mutation.isPending} onPress={onPress} />
      <UnsavedChangesGuard
        hasChanges={hasChanges}
        isFinished={mutation.isSuccess}
        fallbackHref="/account"
      />
    </>
  );
}
