import { getShopDate } from "@/domain/schedule";
import {
  listDatesInRange,
  listUpcomingClosedRanges,
  type ClosedDateRange,
  type ShopSettings,
} from "@/domain/settings";
import { formatCount } from "@/domain/text";
import { useNow } from "@/features/shop";
import { useApiMutation } from "@/providers";
import {
  Button,
  ConfirmationSheet,
  ConnectivityBanner,
  EmptyState,
  IconButton,
  ListCard,
  ListRow,
  ScreenBody,
  Text,
} from "@/ui";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";
import { ClosedDatesSheet } from "./components/ClosedDatesSheet";
import { SettingsPage } from "./components/SettingsPage";
import { formatClosedDateRange } from "./settingsSummaries";

function RemovalSheet({ range, onClose }: { range: ClosedDateRange; onClose(): void }): ReactNode {
  const { mutate, isPending, error } = useApiMutation("removeClosedDates", {
    invalidates: ["getSettings"],
  });
  return (
    <ConfirmationSheet
      title="Open as usual?"
      message={`Your weekly hours will apply on ${formatClosedDateRange(range)}.`}
      confirmLabel="Open as usual"
      cancelLabel="Stay closed"
      isLoading={isPending}
      error={error}
      onConfirm={() => mutate(range, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

function ClosedDateList({ settings }: { settings: ShopSettings }): ReactNode {
  const today = getShopDate(useNow(), settings.timezone);
  const ranges = listUpcomingClosedRanges(settings.closedDates, today);
  const [isAdding, setIsAdding] = useState(false);
  const [rangeToRemove, setRangeToRemove] = useState<ClosedDateRange | null>(null);

  return (
    <>
      <ScreenBody footer={<Button label="Add closed dates" onPress={() => setIsAdding(true)} />}>
        <ConnectivityBanner message="You can make changes once you're connected." />
        {ranges.length === 0 ? (
          <EmptyState
            icon={CalendarOff}
            title="No closed dates"
            message="Taking a day off or a holiday? Add it here and nobody can order for it."
          />
        ) : (
          <>
            <Text color="muted">
              Nobody can order for these days. Hours from the night before still run to their end.
            </Text>
            <ListCard>
              {ranges.map((range) => (
                <ListRow
                  key={range.firstDate}
                  icon={CalendarOff}
                  title={formatClosedDateRange(range)}
                  subtitle={formatCount(listDatesInRange(range).length, "day")}
                  trailing={
                    <IconButton
                      icon={Trash}
                      size="compact"
                      label={`Remove ${formatClosedDateRange(range)}`}
                      onPress={() => setRangeToRemove(range)}
                    />
                  }
                />
              ))}
            </ListCard>
          </>
        )}
      </ScreenBody>
      {isAdding && <ClosedDatesSheet today={today} onClose={() => setIsAdding(false)} />}
      {rangeToRemove && (
        <RemovalSheet range={rangeToRemove} onClose={() => setRangeToRemove(null)} />
      )}
    </>
  );
}

export function ClosedDatesScreen(): ReactNode {
  return (
    <SettingsPage title="Closed dates">
      {({ settings }) => <ClosedDateList settings={settings} />}
    </SettingsPage>
  );
}
