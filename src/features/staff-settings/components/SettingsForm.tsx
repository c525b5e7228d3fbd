import { ApiError, type CallInput, type ErrorCode } from "@/domain/api";
import { useApiMutation } from "@/providers";
import {
  Button,
  ConnectivityBanner,
  ErrorNotice,
  ScreenBody,
  showToast,
  UnsavedChangesGuard,
} from "@/ui";
import type { ReactNode } from "react";
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import { SETTINGS_HREF } from "./SettingsPage";

/** With these options, a field follows the server's value until it is edited. */
export const SETTINGS_FORM_OPTIONS = {
  mode: "onTouched",
  resetOptions: { keepDirtyValues: true },
} as const;

type SectionCallName =
  "updateShopDetails" | "updateOpeningHours" | "updateDeliverySettings" | "updateKitchenSettings";

type Props<Name extends SectionCallName, Values extends FieldValues> = {
  callName: Name;
  form: UseFormReturn<Values, unknown, CallInput<Name>>;
  savedMessage: string;
  /** The refusals to show beside a field instead of above the button. */
  fieldNamesByErrorCode?: Partial<Record<ErrorCode, FieldPath<Values>>>;
  children: ReactNode;
};

/** Saves `form` through `callName`, then closes the screen. */
export function SettingsForm<Name extends SectionCallName, Values extends FieldValues>({
  callName,
  form,
  savedMessage,
  fieldNamesByErrorCode = {},
  children,
}: Props<Name, Values>): ReactNode {
  const { isDirty } = useFormState({ control: form.control });
  const { mutate, isPending, isSuccess, error } = useApiMutation(callName, {
    invalidates: ["getSettings"],
  });

  function findRefusedField(failure: Error | null): FieldPath<Values> | undefined {
    return failure instanceof ApiError ? fieldNamesByErrorCode[failure.errorCode] : undefined;
  }

  function saveValues(values: CallInput<Name>): void {
    mutate(values, {
      onSuccess: () => showToast(savedMessage),
      onError(failure) {
        const fieldName = findRefusedField(failure);
        if (fieldName) {
          form.setError(fieldName, { message: failure.message }, { shouldFocus: true });
        }
      },
    });
  }

  return (
    <>
      <ScreenBody
        footer={
          <>
            {!findRefusedField(error) && <ErrorNotice error={error} />}
            <Button label="Save" isLoading={isPending} onPress={form.handleSubmit(saveValues)} />
          </>
        }
      >
        <ConnectivityBanner message="You can save once you're connected." />
        {children}
      </ScreenBody>
      <UnsavedChangesGuard
        hasChanges={isDirty}
        isFinished={isSuccess}
        fallbackHref={SETTINGS_HREF}
      />
    </>
  );
}
