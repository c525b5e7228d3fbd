import { formatPence } from "@/domain/money";
import type { SalesTotals } from "@/domain/reports";
import { ListCard, ListRow, Section, Text } from "@/ui";
import type { ReactNode } from "react";

/** What the revenue leaves out, and why. */
export function AdjustmentList({ totals }: { totals: SalesTotals }): ReactNode {
  const rows = [
    {
      title: "Refunds",
      subtitle: "Already taken off your takings",
      value: formatPence(totals.refundedPence),
    },
    {
      title: "Cash still due",
      subtitle: "Added once it's marked paid",
      value: formatPence(totals.cashDuePence),
    },
    { title: "No-shows", subtitle: "Included only if they had paid", value: totals.noShowCount },
    { title: "Rejected or cancelled", subtitle: "Not included", value: totals.cancelledCount },
  ];
  return (
    <Section title="Refunds and unpaid orders">
      <ListCard>
        {rows.map(({ title, subtitle, value }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            trailing={<Text variant="bodyStrong">{value}</Text>}
          />
        ))}
      </ListCard>
    </Section>
  );
}
