import type { Category } from "@/domain/menu";
import { countOutcomes, type RowOutcome } from "@/domain/menu-import";
import { Badge, Card, Icon, Text, TextButton } from "@/ui";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { MenuFile } from "./useMenuFile";

function NameList({ label, names }: { label: string; names: string[] }): ReactNode {
  if (names.length === 0) return null;
  return (
    <Text variant="small" color="muted" numberOfLines={4} className="mt-1.5">
      <Text variant="smallStrong">{`${label}: `}</Text>
      {names.join(", ")}
    </Text>
  );
}

type Props = {
  menuFile: MenuFile;
  outcomes: RowOutcome[];
  newCategories: Category[];
  onPickFile(): void;
};

export function ImportSummary({ menuFile, outcomes, newCategories, onPickFile }: Props): ReactNode {
  const { name: fileName, invalidRows, ignoredColumnNames } = menuFile;
  const { created, updated, unchanged } = countOutcomes(outcomes);
  return (
    <Card className="mt-1 gap-1">
      <View className="-mt-2 flex-row items-center gap-2.5">
        <Icon icon={FileSpreadsheet} size={22} />
        <Text variant="bodyStrong" numberOfLines={1} className="flex-1">
          {fileName}
        </Text>
        <TextButton label="Change file" onPress={onPickFile} />
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {invalidRows.length > 0 && <Badge tone="danger" label={`${invalidRows.length} to fix`} />}
        {updated > 0 && <Badge tone="info" label={`${updated} changed`} />}
        {created > 0 && <Badge tone="success" label={`${created} new`} />}
        {unchanged > 0 && <Badge label={`${unchanged} up to date`} />}
      </View>
      <NameList label="New categories" names={newCategories.map(({ name }) => name)} />
      <NameList label="Columns left out" names={ignoredColumnNames} />
    </Card>
  );
}
