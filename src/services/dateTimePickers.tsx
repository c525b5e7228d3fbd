import { formatCalendarDate } from "@/domain/schedule";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ComponentType, ReactNode } from "react";
import { Platform, Pressable, Text } from "react-native";

export type PickerProps = {
  /** The accessible name. The picker displays only its value. */
  label: string;
  value: string;
  onChange(value: string): void;
};

type TimePickerProps = PickerProps & { minuteInterval?: 1 | 5 | 10 | 15 | 30 };
type DatePickerProps = PickerProps & { minimumDate?: string };

/** Compact controls that open the system picker. Values are strings, so they have no time zone. */
export type DateTimePickers = {
  /** `value` is HH:mm. */
  TimePicker: ComponentType<TimePickerProps>;
  /** `value` and `minimumDate` are YYYY-MM-DD. */
  DatePicker: ComponentType<DatePickerProps>;
};

type SystemPickerProps = Pick<TimePickerProps, "label" | "minuteInterval"> & {
  mode: "date" | "time";
  displayText: string;
  value: Date;
  minimumDate?: Date;
  onChange(isoString: string): void;
};

/** Runs in UTC, so that neither the device's time zone nor a clock change shifts `value`. */
function SystemPicker({ label, displayText, onChange, ...props }: SystemPickerProps): ReactNode {
  const pickerOptions = {
    ...props,
    timeZoneName: "GMT",
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString()),
  };
  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...pickerOptions}
        display="compact"
        locale="en-GB"
        accessibilityLabel={label}
      />
    );
  }
  // Android's picker is a dialog with no inline control.
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${displayText}`}
      onPress={() => DateTimePickerAndroid.open({ ...pickerOptions, is24Hour: true })}
      className="min-h-11 justify-center rounded-field bg-fill px-3 active:opacity-70"
    >
      <Text className="font-regular text-body text-foreground">{displayText}</Text>
    </Pressable>
  );
}

function TimePicker({ value, onChange, ...props }: TimePickerProps): ReactNode {
  return (
    <SystemPicker
      {...props}
      mode="time"
      displayText={value}
      value={new Date(`2000-01-01T${value}:00Z`)}
      onChange={(isoString) => onChange(formatCalendarDate(isoString, "HH:mm"))}
    />
  );
}

function DatePicker({ label, value, minimumDate, onChange }: DatePickerProps): ReactNode {
  return (
    <SystemPicker
      label={label}
      mode="date"
      displayText={formatCalendarDate(value, "D MMM YYYY")}
      value={new Date(value)}
      minimumDate={minimumDate ? new Date(minimumDate) : undefined}
      onChange={(isoString) => onChange(formatCalendarDate(isoString, "YYYY-MM-DD"))}
    />
  );
}

export function createDateTimePickers(): DateTimePickers {
  return { TimePicker, DatePicker };
}
