import { MAX_INTERVALS_PER_DAY, type OpeningInterval } from "@/domain/settings";
import { Text, TextButton, Toggle } from "@/ui";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { OpeningIntervalRow } from "./OpeningIntervalRow";

const LUNCH_INTERVAL: OpeningInterval = { open: "12:00", close: "14:00" };
const DINNER_INTERVAL: OpeningInterval = { open: "17:00", close: "22:00" };

type Props = {
  dayName: string;
  intervals: OpeningInterval[];
  onChange(intervals: OpeningInterval[]): void;
  onCopyToAllDays(): void;
};

/** Adds lunch before a day that starts later than lunch, and dinner after any other. */
function addSuggestedInterval(intervals: OpeningInterval[]): OpeningInterval[] {
  const opensAfterLunch = intervals.every(({ open }) => open > LUNCH_INTERVAL.close);
  return opensAfterLunch ? [LUNCH_INTERVAL, ...intervals] : [...intervals, DINNER_INTERVAL];
}

export function WeekdayHoursEditor({
  dayName,
  intervals,
  onChange,
  onCopyToAllDays,
}: Props): ReactNode {
  const isOpen = intervals.length > 0;
  const [intervalsToRestore, setIntervalsToRestore] = useState([DINNER_INTERVAL]);

  function toggleDay(): void {
    if (isOpen) setIntervalsToRestore(intervals);
    onChange(isOpen ? [] : intervalsToRestore);
  }

  function replaceInterval(replacedIndex: number, replacements: OpeningInterval[]): void {
    onChange(
      intervals.flatMap((interval, index) => (index === replacedIndex ? replacements : interval)),
    );
  }

  return (
    <View className="py-1.5">
      <View className="flex-row items-center gap-3">
        <Text variant="subheading" className="flex-1">
          {dayName}
        </Text>
        <Text variant="small" color="muted">
          {isOpen ? "Open" : "Closed"}
        </Text>
        <Toggle label={`Open on ${dayName}`} isOn={isOpen} onChange={toggleDay} />
      </View>
      <View className="gap-2">
        {intervals.map((interval, index) => (
          <OpeningIntervalRow
            key={index}
            label={intervals.length === 1 ? dayName : `${dayName} ${index + 1}`}
            interval={interval}
            onChange={(changedInterval) => replaceInterval(index, [changedInterval])}
            onRemove={() => replaceInterval(index, [])}
          />
        ))}
      </View>
      {isOpen && (
        <View className="flex-row flex-wrap gap-x-6">
          {intervals.length < MAX_INTERVALS_PER_DAY && (
            <TextButton
              label="Add hours"
              aria-label={`Add hours on ${dayName}`}
              onPress={() => onChange(addSuggestedInterval(intervals))}
            />
          )}
          <TextButton
            label="Copy to all days"
            aria-label={`Copy to all days from ${dayName}`}
            onPress={onCopyToAllDays}
          />
        </View>
      )}
    </View>
  );
}
