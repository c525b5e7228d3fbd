import { Button, ErrorNotice, FieldError, ScreenBody, UnsavedChangesGuard } from "@/ui";
import type { ReactNode } from "react";
import { useFormState, type Control, type FieldValues } from "react-hook-form";
import { STAFF_MENU_HREF } from "../navigation";
import { OfflineEditBanner } from "./OfflineEditBanner";

type Props<Values extends FieldValues> = {
  control: Control<Values>;
  saveLabel: string;
  isSaving: boolean;
  saveError: Error | null;
  /** Closes the screen. */
  isFinished: boolean;
  onSave(): void;
  children: ReactNode;
};

export function EditorBody<Values extends FieldValues>({
  control,
  saveLabel,
  isSaving,
  saveError,
  isFinished,
  onSave,
  children,
}: Props<Values>): ReactNode {
  const { isDirty, errors } = useFormState({ control });

  const footer = (
    <>
      <ErrorNotice error={saveError} />
      {Object.keys(errors).length > 0 && (
        <FieldError message="Check the marked fields before you save." />
      )}
      <Button label={saveLabel} isLoading={isSaving} onPress={onSave} />
    </>
  );
  return (
    <>
      <ScreenBody footer={footer}>
        <OfflineEditBanner />
        {children}
      </ScreenBody>
      <UnsavedChangesGuard
        hasChanges={isDirty}
        isFinished={isFinished}
        fallbackHref={STAFF_MENU_HREF}
      />
    </>
  );
}
