import { hasErrorCode } from "@/domain/api";
import type { Category } from "@/domain/menu";
import {
  categoryInputSchema,
  describeRemovalEffects,
  listItemIds,
  type CategoryInput,
} from "@/domain/menu-editing";
import { formatCount } from "@/domain/text";
import { useApiMutation } from "@/providers";
import { FormTextField, ListCard, ListRow, showToast } from "@/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { DeleteButton } from "../components/DeleteButton";
import { EditorBody } from "../components/EditorBody";
import { MENU_CALL_NAMES } from "../hooks/useStaffMenu";
import { NEW_RECORD_ID, openMenuItemEditor, openSortOrderEditor } from "../navigation";

type Props = { initialInput: CategoryInput; isNew: boolean; categories: Category[] };

export function CategoryForm({ initialInput, isNew, categories }: Props): ReactNode {
  const [isDeleted, setIsDeleted] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(categoryInputSchema),
    defaultValues: initialInput,
  });
  const saveMutation = useApiMutation("saveCategory", {
    invalidates: MENU_CALL_NAMES,
    onSuccess: (_output, { name }) => showToast(`${name} saved`),
    onError(error) {
      if (hasErrorCode(error, "already_exists")) setError("name", { message: error.message });
    },
  });
  const submitForm = handleSubmit((input) => saveMutation.mutate(input));

  const categoryId = initialInput.id;
  const itemIds = categories.filter(({ id }) => id === categoryId).flatMap(listItemIds);
  const itemCountText = formatCount(itemIds.length, "dish", "dishes");

  return (
    <EditorBody
      control={control}
      saveLabel="Save category"
      isSaving={saveMutation.isPending}
      saveError={hasErrorCode(saveMutation.error, "already_exists") ? null : saveMutation.error}
      isFinished={saveMutation.isSuccess || isDeleted}
      onSave={submitForm}
    >
      <FormTextField
        control={control}
        name="name"
        label="Category name"
        hint={itemIds.length === 0 ? "Customers see it once it has a dish." : undefined}
        autoFocus={isNew}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {!isNew && (
        <>
          <ListCard>
            <ListRow
              icon={Plus}
              title="Add a dish"
              onPress={() => openMenuItemEditor(NEW_RECORD_ID, { categoryId })}
            />
            {itemIds.length > 1 && (
              <ListRow
                icon={ArrowUpDown}
                title="Rearrange dishes"
                subtitle={itemCountText}
                onPress={() => openSortOrderEditor(categoryId)}
              />
            )}
          </ListCard>
          <DeleteButton
            label="Delete category"
            callName="deleteCategory"
            invalidates={MENU_CALL_NAMES}
            record={initialInput}
            effects={[
              itemIds.length > 0 ? `This also deletes its ${itemCountText}.` : "It has no dishes.",
              ...describeRemovalEffects(categories, itemIds),
            ]}
            onDeleted={() => setIsDeleted(true)}
          />
        </>
      )}
    </EditorBody>
  );
}
