import { dealInputSchema, type DealInput } from "@/domain/menu-editing";
import { ConflictSheet, useRevisionedSave } from "@/features/edit-conflicts";
import { FormTextField, ListCard, Section, Text } from "@/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { DeleteButton } from "../components/DeleteButton";
import { EditorBody } from "../components/EditorBody";
import { DEAL_CALL_NAMES } from "./dealCalls";
import { DEAL_MERGE_RULES } from "./dealChanges";
import { DealDateRow } from "./DealDateRow";
import { DealSavingFields } from "./DealSavingFields";

type Props = { initialInput: DealInput; storedInput: DealInput | undefined; isNew: boolean };

export function DealForm({ initialInput, storedInput, isNew }: Props): ReactNode {
  const [isDeleted, setIsDeleted] = useState(false);
  const form = useForm<DealInput>({
    resolver: zodResolver(dealInputSchema),
    defaultValues: initialInput,
  });
  const { control } = form;
  const save = useRevisionedSave({
    callName: "saveDeal",
    form,
    storedInput,
    invalidates: DEAL_CALL_NAMES,
    mergeRules: DEAL_MERGE_RULES,
    recordLabel: "deal",
    fieldNamesByErrorCode: { already_exists: "code" },
    getSavedMessage: () => "Deal saved",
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
      isSaving={save.isSaving}
      saveError={save.error}
      isFinished={save.isFinished || isDeleted}
      onSave={save.submitForm}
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
      {save.conflict && <ConflictSheet {...save.conflict} />}
    </EditorBody>
  );
}
