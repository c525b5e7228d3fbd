import type { Category } from "@/domain/menu";
import { findMenuLimitRefusal } from "@/domain/menu-editing";
import { planMenuImport } from "@/domain/menu-import";
import { formatCount } from "@/domain/text";
import { useApiMutation } from "@/providers";
import {
  Button,
  ErrorNotice,
  FieldError,
  navigateBack,
  playSuccessHaptic,
  showToast,
  Text,
} from "@/ui";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { ListFooter } from "../components/ListFooter";
import { OfflineEditBanner } from "../components/OfflineEditBanner";
import { MENU_CALL_NAMES } from "../hooks/useStaffMenu";
import { STAFF_MENU_HREF } from "../navigation";
import { ImportSummary } from "./ImportSummary";
import { PreviewList } from "./PreviewList";
import type { MenuFile } from "./useMenuFile";

function describeImport(changeCount: number, invalidRowCount: number): string {
  if (invalidRowCount === 0) {
    return changeCount > 0
      ? "Nothing is saved until you import."
      : "The menu already matches this file.";
  }
  return changeCount > 0
    ? `The ${formatCount(invalidRowCount, "row")} to fix will be left out.`
    : "Fix the rows above, then choose the file again.";
}

type Props = { menuFile: MenuFile; categories: Category[]; onPickFile(): void };

export function ImportPreview({ menuFile, categories, onPickFile }: Props): ReactNode {
  const { rows, invalidRows } = menuFile;
  // Read once: against the menu that the import itself produces, every row would be unchanged.
  const [initialCategories] = useState(categories);
  const plan = planMenuImport(initialCategories, rows, randomUUID);
  const { mutate, isPending, error } = useApiMutation("importMenu", {
    invalidates: MENU_CALL_NAMES,
  });
  const limitRefusal = findMenuLimitRefusal(plan.categories);
  // Sending an unchanged row would undo an edit that another manager made during the preview.
  const changedRows = plan.outcomes
    .filter(({ status }) => status !== "unchanged")
    .map(({ row }) => row);
  const changeCount = changedRows.length;
  const changeCountText = formatCount(changeCount, "dish", "dishes");

  function finishImport(): void {
    playSuccessHaptic();
    showToast(`${changeCountText} imported`);
    navigateBack(STAFF_MENU_HREF);
  }

  const summary = (
    <ImportSummary
      menuFile={menuFile}
      outcomes={plan.outcomes}
      newCategories={plan.categories.slice(initialCategories.length)}
      onPickFile={onPickFile}
    />
  );

  return (
    <>
      <OfflineEditBanner className="mx-4 mb-2" />
      <PreviewList header={summary} invalidRows={invalidRows} outcomes={plan.outcomes} />
      <ListFooter>
        <ErrorNotice error={error} />
        {limitRefusal ? (
          <FieldError message={limitRefusal.message} />
        ) : (
          <Text variant="small" color="muted" className="text-center">
            {describeImport(changeCount, invalidRows.length)}
          </Text>
        )}
        <Button
          label={changeCount > 0 ? `Import ${changeCountText}` : "Nothing to import"}
          disabled={changeCount === 0 || limitRefusal !== null}
          isLoading={isPending}
          onPress={() => mutate({ rows: changedRows }, { onSuccess: finishImport })}
        />
      </ListFooter>
    </>
  );
}
