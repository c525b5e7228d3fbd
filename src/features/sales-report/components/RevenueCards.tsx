import { formatPence } from "@/domain/money";
import { calculateAverageOrderPence, getRevenuePence, type SalesReport } from "@/domain/reports";
import { formatCount } from "@/domain/text";
import { Card, IconButton, Text } from "@/ui";
import List from "lucide-react-native/icons/list";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { BUCKET_LIST_TITLES } from "../reportLabels";
import { BucketListSheet } from "./BucketListSheet";
import { SalesChart } from "./SalesChart";

/** The most characters that fit a 320-point screen in the largest type. */
const MAX_FIGURE_LENGTH = 10;

function PaymentCard({ label, amountPence }: { label: string; amountPence: number }): ReactNode {
  const amount = formatPence(amountPence);
  return (
    <Card accessible role="group" aria-label={`${label} ${amount}`} className="min-w-[45%] grow">
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant="heading">{amount}</Text>
    </Card>
  );
}

export function RevenueCards({ report }: { report: SalesReport }): ReactNode {
  const [isListOpen, setIsListOpen] = useState(false);
  const { totals } = report;
  const revenue = formatPence(getRevenuePence(totals));

  return (
    <View className="gap-3">
      <Card className="gap-3">
        <View>
          <View className="-my-2.5 -mr-2 flex-row items-center gap-2">
            <Text variant="small" color="muted" className="flex-1">
              {`${formatCount(totals.orderCount, "order")} · ${formatPence(calculateAverageOrderPence(totals))} average`}
            </Text>
            <IconButton
              icon={List}
              size="compact"
              label={BUCKET_LIST_TITLES[report.bucketUnit]}
              onPress={() => setIsListOpen(true)}
            />
          </View>
          <Text
            variant={revenue.length > MAX_FIGURE_LENGTH ? "title" : "figure"}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {revenue}
          </Text>
        </View>
        <SalesChart report={report} />
      </Card>
      <View className="flex-row flex-wrap gap-3">
        <PaymentCard label="Card and wallet" amountPence={totals.cardPence} />
        <PaymentCard label="Cash" amountPence={totals.cashPence} />
      </View>
      {isListOpen && <BucketListSheet report={report} onClose={() => setIsListOpen(false)} />}
    </View>
  );
}
