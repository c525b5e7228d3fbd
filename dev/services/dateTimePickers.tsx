import {
  createDateTimePickers,
  type DateTimePickers,
  type PickerProps,
} from "@/services/dateTimePickers";
import type { ReactNode } from "react";
import { Platform } from "react-native";

const SECONDS_PER_MINUTE = 60;

type BrowserPickerProps = PickerProps & { type: "date" | "time"; min?: string; step?: number };

function BrowserPicker({ label, onChange, ...props }: BrowserPickerProps): ReactNode {
  return (
    <input
      {...props}
      required
      aria-label={label}
      onChange={({ target }) => {
        // A partly typed value is reported as an empty string.
        if (target.value !== "") onChange(target.value);
      }}
      className="min-h-11 rounded-field bg-fill px-3 font-regular text-body text-foreground"
      style={{ colorScheme: "light dark" }}
    />
  );
}

const browserPickers: DateTimePickers = {
  TimePicker: ({ minuteInterval = 1, ...props }) => (
    <BrowserPicker {...props} type="time" step={minuteInterval * SECONDS_PER_MINUTE} />
  ),
  DatePicker: ({ minimumDate, ...props }) => (
    <BrowserPicker {...props} type="date" min={minimumDate} />
  ),
};

export function createDevDateTimePickers(): DateTimePickers {
  return Platform.OS === "web" ? browserPickers : createDateTimePickers();
}
