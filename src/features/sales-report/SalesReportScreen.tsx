import type { ReportDayCount, SalesReport } from "@/domain/reports";
import { RoleGuard } from "@/features/auth";
import { useApiQuery } from "@/providers";
import {
  ConnectivityBanner,
  EmptyState,
  QueryContent,
  Screen,
  ScreenBody,
  SegmentedControl,
  Skeleton,
  SkeletonBlock,
  TabHeader,
  Text,
} from "@/ui";
import { router, useIsFocused } from "expo-router";
import ChartColumn from "lucide-react-native/icons/chart-column";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { AdjustmentList } from "./components/AdjustmentList";
import { BestSellerList } from "./components/BestSellerList";
import { ExportButton } from "./components/ExportButton";
import { RevenueCards } from "./components/RevenueCards";

const POLL_INTERVAL_MS = 60_000;

const PERIODS = [
  { value: 1, label: "Today" },
  { value: 7, label: "7 days" },
  { value: 30, label: "30 days" },
] as const;

function hasActivity({ totals }: SalesReport): boolean {
  return Object.values(totals).some((value) => value > 0);
}

function ReportSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3">
      <SkeletonBlock className="h-[270px]" />
      <View className="flex-row gap-3">
        <SkeletonBlock className="h-20 flex-1" />
        <SkeletonBlock className="h-20 flex-1" />
      </View>
      <SkeletonBlock className="mt-1 h-6 w-32" />
      <SkeletonBlock className="h-11" />
      <SkeletonBlock className="h-11" />
    </Skeleton>
  );
}

function ReportContent({ report }: { report: SalesReport }): ReactNode {
  if (!hasActivity(report)) {
    return (
      <EmptyState
        icon={ChartColumn}
        title={report.bucketUnit === "hour" ? "No takings yet today" : "No takings yet"}
        message="Paid orders add up here."
        action={{ label: "Go to orders", onPress: () => router.navigate("/staff") }}
      />
    );
  }
  return (
    <>
      <RevenueCards report={report} />
      <BestSellerList bestSellers={report.bestSellers} />
      <AdjustmentList totals={report.totals} />
      <Text variant="small" color="muted">
        Takings include delivery fees. An order after midnight counts towards the evening it belongs
        to.
      </Text>
    </>
  );
}

function SalesReportView(): ReactNode {
  const [dayCount, setDayCount] = useState<ReportDayCount>(7);
  // A tab stays mounted, so without `subscribed` it would poll while hidden and be stale on return.
  const reportQuery = useApiQuery(
    "getSalesReport",
    { dayCount },
    { subscribed: useIsFocused(), refetchInterval: POLL_INTERVAL_MS },
  );
  const isEmpty = reportQuery.data !== undefined && !hasActivity(reportQuery.data);

  return (
    <>
      <TabHeader title="Takings" trailing={!isEmpty && <ExportButton dayCount={dayCount} />} />
      <View className="px-4 pb-2">
        <SegmentedControl<ReportDayCount>
          label="Period"
          segments={PERIODS}
          value={dayCount}
          onChange={setDayCount}
        />
      </View>
      <ScreenBody onRefresh={reportQuery.refetch}>
        <QueryContent
          query={reportQuery}
          errorTitle="We couldn't load your takings"
          skeleton={<ReportSkeleton />}
        >
          {(report) => (
            <>
              <ConnectivityBanner message="These figures may be out of date." />
              <ReportContent report={report} />
            </>
          )}
        </QueryContent>
      </ScreenBody>
    </>
  );
}

export function SalesReportScreen(): ReactNode {
  return (
    <Screen>
      <RoleGuard requiredRole="manager" signInMessage="Use your work email to see the takings.">
        <SalesReportView />
      </RoleGuard>
    </Screen>
  );
}
