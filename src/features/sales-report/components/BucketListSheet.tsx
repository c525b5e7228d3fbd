import { formatPence } from "@/domain/money";
import type { SalesReport } from "@/domain/reports";
import { formatCount } from "@/domain/text";
import { ListCard, ListRow, Sheet, Text } from "@/ui";
import type { ReactNode } from "react";
import { BUCKET_LIST_TITLES, formatBucketStart } from "../reportLabels";

/** The chart's figures as a list, latest first. */
export function BucketListSheet({
  report,
  onClose,
}: {
  report: SalesReport;
  onClose(): void;
}): ReactNode {
  return (
    <Sheet title={BUCKET_LIST_TITLES[report.bucketUnit]} onClose={onClose}>
      <ListCard>
        {[...report.buckets].reverse().map((bucket, index) => (
          <ListRow
            key={index}
            title={formatBucketStart(report, bucket)}
            subtitle={formatCount(bucket.orderCount, "order")}
            trailing={<Text variant="bodyStrong">{formatPence(bucket.revenuePence)}</Text>}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
