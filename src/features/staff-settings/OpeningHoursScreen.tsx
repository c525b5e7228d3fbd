import type { CallInput } from "@/domain/api";
import type { MergeRules } from "@/domain/revisions";
import { formatOpeningIntervals } from "@/domain/schedule";
import {
  countOpenWeekdays,
  createDailyHours,
  openingHoursSchema,
  WEEKDAYS,
  type ShopSettings,
  type Weekday,
  type WeeklyHours,
} from "@/domain/settings";
import { Divider, showToast, Text } from "@/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { Fragment, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { View } from "react-native";
import { SettingsForm } from "./components/SettingsForm";
import { SettingsPage } from "./components/SettingsPage";
import { WeekdayHoursEditor } from "./components/WeekdayHoursEditor";

const DAY_NAMES: Record<Weekday, string> = {
  mon: "Monday",
  tue: "Tuesday",
  wed: "Wednesday",
  thu: "Thursday",
  fri: "Friday",
  sat: "Saturday",
  sun: "Sunday",
};

function formatDayHours(hours: WeeklyHours, weekday: Weekday): string {
  return `${DAY_NAMES[weekday]}: ${formatOpeningIntervals(hours[weekday]) || "closed"}`;
}

const MERGE_RULES: MergeRules<CallInput<"updateOpeningHours">> = {
  changeFormatters: {
    mon: (hours) => formatDayHours(hours, "mon"),
    tue: (hours) => formatDayHours(hours, "tue"),
    wed: (hours) => formatDayHours(hours, "wed"),
    thu: (hours) => formatDayHours(hours, "thu"),
    fri: (hours) => formatDayHours(hours, "fri"),
    sat: (hours) => formatDayHours(hours, "sat"),
    sun: (hours) => formatDayHours(hours, "sun"),
  },
};

function OpeningHoursForm({ settings }: { settings: ShopSettings }): ReactNode {
  const storedInput = { revision: settings.revisions.hours, ...settings.hours };
  const form = useForm({
    mode: "onTouched",
    resolver: zodResolver(openingHoursSchema),
    defaultValues: storedInput,
  });
  const hours = useWatch({ control: form.control }) as WeeklyHours;

  function setHours(nextHours: WeeklyHours): void {
    for (const weekday of WEEKDAYS)
      form.setValue(weekday, nextHours[weekday], { shouldDirty: true });
  }

  function copyToAllDays(weekday: Weekday): void {
    setHours(createDailyHours(hours[weekday]));
    showToast(`${DAY_NAMES[weekday]}'s hours copied to every day`, {
      label: "Undo",
      onPress: () => setHours(hours),
    });
  }

  return (
    <SettingsForm
      callName="updateOpeningHours"
      form={form}
      storedInput={storedInput}
      mergeRules={MERGE_RULES}
      savedMessage="Opening hours saved"
    >
      <Text color="muted">
        {countOpenWeekdays(hours) === 0
          ? "Customers can't order until you have hours. Switch on one day, then copy it to the rest."
          : "Customers can order until you close. Hours can run past midnight."}
      </Text>
      <View>
        {WEEKDAYS.map((weekday) => (
          <Fragment key={weekday}>
            <Divider />
            <WeekdayHoursEditor
              dayName={DAY_NAMES[weekday]}
              intervals={hours[weekday]}
              onChange={(intervals) => setHours({ ...hours, [weekday]: intervals })}
              onCopyToAllDays={() => copyToAllDays(weekday)}
            />
          </Fragment>
        ))}
      </View>
    </SettingsForm>
  );
}

export function OpeningHoursScreen(): ReactNode {
  return (
    <SettingsPage title="Opening hours">
      {({ settings }) => <OpeningHoursForm settings={settings} />}
    </SettingsPage>
  );
}
