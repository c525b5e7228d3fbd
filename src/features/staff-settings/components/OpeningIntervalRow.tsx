import type { OpeningInterval } from "@/domain/settings";
import { useServices } from "@/providers";
import { IconButton, Text } from "@/ui";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";

const MINUTE_INTERVAL = 5;

type Props = {
  /** Starts the accessible names: "<label> opening time". */
  label: string;
  interval: OpeningInterval;
  onChange(interval: OpeningInterval): void;
  onRemove(): void;
};

export function OpeningIntervalRow({ label, interval, onChange, onRemove }: Props): ReactNode {
  const { TimePicker } = useServices().dateTimePickers;
  return (
    <View className="gap-1">
      <View className="flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center gap-1.5">
          <TimePicker
            label={`${label} opening time`}
            value={interval.open}
            minuteInterval={MINUTE_INTERVAL}
            onChange={(open) => onChange({ ...interval, open })}
          />
          <Text color="muted">to</Text>
          <TimePicker
            label={`${label} closing time`}
            value={interval.close}
            minuteInterval={MINUTE_INTERVAL}
            onChange={(close) => onChange({ ...interval, close })}
          />
        </View>
        <IconButton icon={X} size="compact" label={`Remove ${label} hours`} onPress={onRemove} />
      </View>
      {interval.close <= interval.open && (
        <Text variant="small" color="muted">
          {describeNextDayClosing(interval)}
        </Text>
      )}
    </View>
  );
}

function describeNextDayClosing({ open, close }: OpeningInterval): string {
  if (close === open) return "Open for 24 hours";
  return close === "00:00" ? "Closes at midnight" : `Closes at ${close} the next day`;
}
