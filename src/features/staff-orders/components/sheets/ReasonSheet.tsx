import { apiContract } from "@/domain/api";
import { Button, Chip, ChipGroup, ErrorNotice, FormTextField, Sheet, Text } from "@/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";

const reasonFormSchema = apiContract.rejectOrder.input.pick({ reason: true });

type FormProps = {
  message: string;
  commonReasons: string[];
  submitLabel: string;
  isPending: boolean;
  error: Error | null;
  onSubmit(reason: string): void;
};

function ReasonForm({
  message,
  commonReasons,
  submitLabel,
  isPending,
  error,
  onSubmit,
}: FormProps): ReactNode {
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(reasonFormSchema),
    defaultValues: { reason: "" },
  });
  const enteredReason = useWatch({ control, name: "reason" });
  return (
    <>
      <Text color="muted">{message}</Text>
      <ChipGroup label="Common reasons">
        {commonReasons.map((reason) => (
          <Chip
            key={reason}
            role="radio"
            label={reason}
            isSelected={reason === enteredReason}
            onPress={() => setValue("reason", reason, { shouldValidate: true })}
          />
        ))}
      </ChipGroup>
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        hint="The customer will see this."
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <ErrorNotice error={error} />
      <Button
        variant="dangerSolid"
        label={submitLabel}
        isLoading={isPending}
        onPress={handleSubmit(({ reason }) => onSubmit(reason))}
      />
    </>
  );
}

/** Asks for the reason of a rejection or cancellation. */
export function ReasonSheet({
  title,
  onClose,
  ...formProps
}: FormProps & { title: string; onClose(): void }): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ReasonForm {...formProps} />
    </Sheet>
  );
}
