import { hasErrorCode } from "@/domain/api";
import { dealInputSchema, type DealInput } from "@/domain/menu-editing";
import { useApiMutation } from "@/providers";
import { FormTextField, ListCard, Section, showToast, Text } from "@/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { DeleteButton } from "../components/DeleteButton";
import { EditorBody } from "../components/EditorBody";
import { DEAL_CALL_NAMES } from "./dealCalls";
import { DealDateRow } from "./DealDateRow";
import { DealSavingFields } from "./DealSavingFields";

type Props = { initialInput: DealInput; isNew: boolean };

export function DealForm({ initialInput, isNew }: Props): ReactNode {
  const [isDeleted, setIsDeleted] = useState(false);
  const form = useForm<DealInput>({
    resolver: zodResolver(dealInputSchema),
    defaultValues: initialInput,
  });
  const { control } = form;
  const { mutate, isPending, isSuccess, error } = useApiMutation("saveDeal", {
    invalidates: DEAL_CALL_NAMES,
    onSuccess: () => showToast("Deal saved"),
    onError(saveError) {
      if (hasErrorCode(saveError, "already_exists")) {
        form.setError("code", { message: saveError.message }, { shouldFocus: true });
      }
    },
  });

  /** Empties the value, because its unit depends on the type: 10% must not become 10p. */
  function changeType(type: DealInput["type"]): void {
    if (type === form.getValues("type")) return;
    form.setValue("type", type, { shouldDirty: true });
    form.setValue("value", type === "freeDelivery" ? 0 : NaN);
    form.clearErrors("value");
  }

  return (
    <EditorBody
      control={control}
      saveLabel="Save deal"
      isSaving={isPending}
      saveError={error}
      isFinished={isSuccess || isDeleted}
      onSave={form.handleSubmit((input) => mutate(input))}
    >
      <FormTextField
        control={control}
        name="title"
        label="Deal name"
        hint="Customers see it on Home, with its code."
      />
      <FormTextField
        control={control}
        name="code"
        label="Code (optional)"
        hint="With no code, the deal applies automatically."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DealSavingFields control={control} onChangeType={changeType} />
      <Section title="Dates">
        <ListCard>
          <DealDateRow control={control} name="firstDate" label="First day" />
          <DealDateRow control={control} name="lastDate" label="Last day" />
        </ListCard>
        <Text variant="small" color="muted">
          It runs until midnight at the end of the last day.
        </Text>
      </Section>
      {!isNew && (
        <DeleteButton
          label="Delete deal"
          callName="deleteDeal"
          invalidates={DEAL_CALL_NAMES}
          record={{ id: initialInput.id, name: initialInput.title }}
          effects={["Customers won't be able to use it any more."]}
          onDeleted={() => setIsDeleted(true)}
        />
      )}
    </EditorBody>
  );
}
