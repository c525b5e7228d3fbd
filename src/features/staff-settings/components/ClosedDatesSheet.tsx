import { closedDateRangeSchema } from "@/domain/settings";
import { useApiMutation, useServices } from "@/providers";
import { Button, ErrorNotice, FieldError, ListCard, ListRow, Sheet, Text } from "@/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";

export function ClosedDatesSheet({
  today,
  onClose,
}: {
  today: string;
  onClose(): void;
}): ReactNode {
  const { DatePicker } = useServices().dateTimePickers;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(closedDateRangeSchema),
    defaultValues: { firstDate: today, lastDate: today },
  });
  const { value: firstDate, onChange: setFirstDate } = useController({
    control,
    name: "firstDate",
  }).field;
  const {
    field: { value: lastDate, onChange: setLastDate },
    fieldState: lastDateState,
  } = useController({ control, name: "lastDate" });
  const { mutate, isPending, error } = useApiMutation("addClosedDates", {
    invalidates: ["getSettings"],
  });

  function changeFirstDate(date: string): void {
    setFirstDate(date);
    if (lastDate === firstDate || lastDate < date) setLastDate(date);
  }

  return (
    <Sheet title="Add closed dates" onClose={onClose}>
      <Text color="muted">Orders already scheduled for these days stay on the board.</Text>
      <ListCard>
        <ListRow
          title="First day"
          trailing={
            <DatePicker
              label="First day"
              value={firstDate}
              minimumDate={today}
              onChange={changeFirstDate}
            />
          }
        />
        <ListRow
          title="Last day"
          trailing={
            <DatePicker
              label="Last day"
              value={lastDate}
              minimumDate={firstDate}
              onChange={setLastDate}
            />
          }
        />
      </ListCard>
      <FieldError message={lastDateState.error?.message} />
      <ErrorNotice error={error} />
      <Button
        label={firstDate === lastDate ? "Close on this day" : "Close on these days"}
        isLoading={isPending}
        onPress={handleSubmit((range) => mutate(range, { onSuccess: onClose }))}
      />
    </Sheet>
  );
}
