import {
  countOpenWeekdays,
  createDailyHours,
  openingHoursSchema,
  WEEKDAYS,
  type ShopSettings,
  type Weekday,
} from "@/domain/settings";
import { Divider, showToast, Text } from "@/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { Fragment, type ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native";
import { SETTINGS_FORM_OPTIONS, SettingsForm } from "./components/SettingsForm";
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

function OpeningHoursForm({ settings }: { settings: ShopSettings }): ReactNode {
  const form = useForm({
    ...SETTINGS_FORM_OPTIONS,
    resolver: zodResolver(openingHoursSchema),
    values: { hours: settings.hours },
  });
  const { value: hours, onChange: setHours } = useController({
    control: form.control,
    name: "hours",
  }).field;

  function copyToAllDays(weekday: Weekday): void {
    setHours(createDailyHours(hours[weekday]));
    showToast(`${DAY_NAMES[weekday]}'s hours copied to every day`, {
      label: "Undo",
      onPress: () => setHours(hours),
    });
  }

  return (
    <SettingsForm callName="updateOpeningHours" form={form} savedMessage="Opening hours saved">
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
