import { ApiError } from "@/domain/api";
import type { ReportDayCount } from "@/domain/reports";
import { invalidateCalls, useServices } from "@/providers";
import { Button, showToast } from "@/ui";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";

export function ExportButton({ dayCount }: { dayCount: ReportDayCount }): ReactNode {
  const { api, fileSharing } = useServices();
  const queryClient = useQueryClient();
  const { mutate: exportSales, isPending } = useMutation({
    async mutationFn() {
      const { fileName, csv } = await api.call("exportSales", { dayCount });
      // The screen must show the same orders as the file.
      void invalidateCalls(queryClient, ["getSalesReport"]);
      await fileSharing.shareCsvFile(fileName, csv);
    },
    onError: (error) =>
      showToast(
        error instanceof ApiError ? error.message : "We couldn't share the file. Please try again.",
      ),
  });

  return (
    <Button
      variant="secondary"
      size="compact"
      icon={Share}
      label="Export"
      isLoading={isPending}
      onPress={exportSales}
    />
  );
}
