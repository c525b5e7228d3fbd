import { Button, ErrorNotice, ScreenBody } from "@/ui";
import FileUp from "lucide-react-native/icons/file-up";
import type { ReactNode } from "react";
import { ManagementScreen } from "./components/ManagementScreen";
import { useStaffMenuQuery } from "./hooks/useStaffMenu";
import { ImportGuide } from "./import/ImportGuide";
import { ImportPreview } from "./import/ImportPreview";
import { useMenuFile } from "./import/useMenuFile";

export function MenuImportScreen(): ReactNode {
  const menuQuery = useStaffMenuQuery();
  const { menuFile, isReading, error, pickFile } = useMenuFile();

  const guideFooter = (
    <>
      <ErrorNotice error={error} />
      <Button icon={FileUp} label="Choose a CSV file" isLoading={isReading} onPress={pickFile} />
    </>
  );
  return (
    <ManagementScreen title="Import menu" query={menuQuery}>
      {(categories) =>
        menuFile ? (
          <ImportPreview menuFile={menuFile} categories={categories} onPickFile={pickFile} />
        ) : (
          <ScreenBody footer={guideFooter}>
            <ImportGuide />
          </ScreenBody>
        )
      }
    </ManagementScreen>
  );
}
