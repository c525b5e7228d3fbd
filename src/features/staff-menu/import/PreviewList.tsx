import { formatAllergenDeclaration } from "@/domain/menu-editing";
import type { InvalidRow, RowOutcome } from "@/domain/menu-import";
import { formatPence } from "@/domain/money";
import { Icon, List, Text } from "@/ui";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 16 };

type Entry =
  | { type: "heading"; title: string }
  | { type: "invalidRow"; invalidRow: InvalidRow }
  | { type: "outcome"; outcome: RowOutcome };

function InvalidRowCard({ rowNumber, name, messages }: InvalidRow): ReactNode {
  return (
    <View accessible className="mt-2 flex-row gap-2.5 rounded-field bg-danger-tint p-3">
      <Icon icon={CircleAlert} size={18} color="danger" />
      <View className="flex-1">
        <Text variant="smallStrong" color="danger" numberOfLines={2}>
          {name === "" ? `Row ${rowNumber}` : `Row ${rowNumber} · ${name}`}
        </Text>
        <Text variant="small" color="danger">
          {messages.join(" ")}
        </Text>
      </View>
    </View>
  );
}

function OutcomeRow({ row, status, changes }: RowOutcome): ReactNode {
  const allergenText = `Allergens: ${formatAllergenDeclaration(row.allergens ?? null)}`;
  const details = status === "created" ? [allergenText] : changes;
  return (
    <View accessible className="border-b border-border py-2.5">
      <View className="flex-row gap-3">
        <Text variant="bodyStrong" className="flex-1">
          {row.name}
        </Text>
        <Text>{formatPence(row.pricePence)}</Text>
      </View>
      <Text variant="small" color="muted">
        {[row.categoryName, ...details].join(" · ")}
      </Text>
    </View>
  );
}

function renderEntry({ item: entry }: { item: Entry }): ReactElement {
  switch (entry.type) {
    case "heading":
      return (
        <Text role="heading" variant="subheading" className="pt-5">
          {entry.title}
        </Text>
      );
    case "invalidRow":
      return <InvalidRowCard {...entry.invalidRow} />;
    case "outcome":
      return <OutcomeRow {...entry.outcome} />;
  }
}

function createSection(title: string, entries: Entry[]): Entry[] {
  return entries.length === 0 ? [] : [{ type: "heading", title }, ...entries];
}

type Props = { header: ReactElement; invalidRows: InvalidRow[]; outcomes: RowOutcome[] };

export function PreviewList({ header, invalidRows, outcomes }: Props): ReactNode {
  const listOutcomeEntries = (status: RowOutcome["status"]): Entry[] =>
    outcomes
      .filter((outcome) => outcome.status === status)
      .map((outcome) => ({ type: "outcome", outcome }));

  const entries = [
    ...createSection(
      "Rows to fix",
      invalidRows.map((invalidRow) => ({ type: "invalidRow", invalidRow })),
    ),
    ...createSection("Changed dishes", listOutcomeEntries("updated")),
    ...createSection("New dishes", listOutcomeEntries("created")),
    ...createSection("Already up to date", listOutcomeEntries("unchanged")),
  ];
  return (
    <List
      data={entries}
      renderItem={renderEntry}
      getItemType={({ type }) => type}
      ListHeaderComponent={header}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}
