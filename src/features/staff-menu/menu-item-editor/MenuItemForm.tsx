import type { Category } from "@/domain/menu";
import {
  convertToMenuItemInput,
  findMenuItem,
  MENU_ITEM_MERGE_RULES,
  menuItemInputSchema,
  type MenuItemInput,
} from "@/domain/menu-editing";
import { ConflictSheet, useRevisionedSave } from "@/features/edit-conflicts";
import { FormNumberField, FormTextField } from "@/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { EditorBody } from "../components/EditorBody";
import { MENU_CALL_NAMES } from "../hooks/useStaffMenu";
import { AllergenFields } from "./AllergenFields";
import { CategoryField } from "./CategoryField";
import { OptionGroupsField } from "./OptionGroupsField";
import { PhotoField } from "./PhotoField";
import { PlatterFields } from "./PlatterFields";
import { TagsField } from "./TagsField";
import { usePhotoUpload } from "./usePhotoUpload";

type Props = { initialInput: MenuItemInput; categories: Category[] };

export function MenuItemForm({ initialInput, categories }: Props): ReactNode {
  const form = useForm<MenuItemInput>({
    resolver: zodResolver(menuItemInputSchema),
    defaultValues: initialInput,
  });
  const { control } = form;
  const storedItem = findMenuItem(categories, initialInput.id);
  const save = useRevisionedSave({
    callName: "saveMenuItem",
    form,
    storedInput: storedItem && convertToMenuItemInput(storedItem),
    invalidates: MENU_CALL_NAMES,
    mergeRules: MENU_ITEM_MERGE_RULES,
    recordLabel: "dish",
    fieldNamesByErrorCode: { already_exists: "name" },
    getSavedMessage: () => `${form.getValues("name").trim()} saved`,
  });
  const photoUpload = usePhotoUpload();
  const isPlatter = initialInput.platter !== null;
  const saveLabel = isPlatter ? "Save platter" : "Save dish";

  return (
    <EditorBody
      control={control}
      saveLabel={photoUpload.isPending ? "Adding photo" : saveLabel}
      isSaving={save.isSaving || photoUpload.isPending}
      saveError={save.error}
      isFinished={save.isFinished}
      onSave={save.submitForm}
    >
      <PhotoField control={control} upload={photoUpload} />
      <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
      <View className="flex-row gap-3">
        <FormNumberField
          control={control}
          name="pricePence"
          format="pounds"
          label="Price"
          className="flex-[2]"
        />
        <CategoryField control={control} categories={categories} />
      </View>
      <FormTextField
        control={control}
        name="description"
        label="Description (optional)"
        multiline
      />
      {isPlatter && <PlatterFields control={control} categories={categories} />}
      <TagsField control={control} />
      <AllergenFields control={control} isPlatter={isPlatter} />
      <OptionGroupsField control={control} isPlatter={isPlatter} />
      {save.conflict && <ConflictSheet {...save.conflict} />}
    </EditorBody>
  );
}
