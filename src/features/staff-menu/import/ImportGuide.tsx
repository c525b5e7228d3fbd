import { ListCard, ListRow, Section, Text } from "@/ui";
import { clsx } from "clsx";
import Eye from "lucide-react-native/icons/eye";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactNode } from "react";
import { View } from "react-native";

const COLUMN_CLASSES = ["flex-[3]", "flex-[4]", "flex-[2] text-right"];

function ExampleRow({ cells, isHeader }: { cells: string[]; isHeader?: boolean }): ReactNode {
  return (
    <View
      className={clsx(
        "flex-row gap-2 px-4 py-2.5",
        isHeader ? "bg-fill" : "border-t border-border",
      )}
    >
      {cells.map((cell, columnIndex) => (
        <Text
          key={cell}
          variant={isHeader ? "smallStrong" : "small"}
          className={COLUMN_CLASSES[columnIndex]}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

export function ImportGuide(): ReactNode {
  return (
    <>
      <Section title="Your whole menu in one go">
        <Text color="muted">
          Make a spreadsheet with one dish on each row, and save it as CSV UTF-8.
        </Text>
        <View
          role="group"
          aria-label="Example spreadsheet"
          className="mt-1 overflow-hidden rounded-card border border-border bg-surface"
        >
          <ExampleRow isHeader cells={["Category", "Name", "Price"]} />
          <ExampleRow cells={["Starters", "Spring Rolls", "4.80"]} />
          <ExampleRow cells={["Noodles", "Pad Thai", "9.50"]} />
        </View>
        <Text variant="small" color="muted">
          Optional columns: Description, Tags and Allergens.
        </Text>
      </Section>
      <ListCard>
        <ListRow
          icon={Eye}
          title="You check it first"
          subtitle="Nothing changes until you say so."
        />
        <ListRow
          icon={RefreshCw}
          title="Import again to update prices"
          subtitle="Photos and options stay as they are."
        />
        <ListRow
          icon={ShieldAlert}
          title="Blank never means allergen-free"
          subtitle="Write “none” for a dish without any of the 14 allergens."
        />
      </ListCard>
    </>
  );
}
