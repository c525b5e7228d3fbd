import type { CallInput, CallName } from "@/domain/api";
import type { Revisioned } from "@/domain/revisions";
import { ConflictSheet, useRevisionedSave, type SaveOptions } from "@/features/edit-conflicts";
import { Button, ConnectivityBanner, ErrorNotice, ScreenBody, UnsavedChangesGuard } from "@/ui";
import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { SETTINGS_HREF } from "./SettingsPage";

type Props<Name extends CallName, Input extends CallInput<Name> & Revisioned> = Omit<
  SaveOptions<Name, Input>,
  "invalidates" | "recordLabel" | "getSavedMessage"
> & { savedMessage: string; children: ReactNode };

/** Saves `form` through `callName`, then closes the screen. */
export function SettingsForm<Name extends CallName, Input extends CallInput<Name> & Revisioned>({
  savedMessage,
  children,
  ...saveOptions
}: Props<Name, Input>): ReactNode {
  const { isDirty } = useFormState({ control: saveOptions.form.control });
  const save = useRevisionedSave({
    ...saveOptions,
    invalidates: ["getSettings"],
    recordLabel: "page",
    getSavedMessage: () => savedMessage,
  });

  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <Button label="Save" isLoading={save.isSaving} onPress={save.submitForm} />
    </>
  );
  return (
    <>
      <ScreenBody footer={footer}>
        <ConnectivityBanner message="You can save once you're connected." />
        {children}
      </ScreenBody>
      {save.conflict && <ConflictSheet {...save.conflict} />}
      <UnsavedChangesGuard
        hasChanges={isDirty}
        isFinished={save.isFinished}
        fallbackHref={SETTINGS_HREF}
      />
    </>
  );
}
