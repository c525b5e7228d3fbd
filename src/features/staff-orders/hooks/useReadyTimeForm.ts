import { calculateReadyAt, readyTimeFormSchema, type ReadyTimeFormValues } from "@/domain/board";
import { getEarliestReadyAt, type Order } from "@/domain/orders";
import { useServerClock } from "@/features/shop";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type Control } from "react-hook-form";

type Options = {
  order: Order;
  /** The time that the offset counts from. Null means the moment of submission. */
  baseTime: Date | null;
  defaultOffsetMinutes: number;
  onSubmit(readyAt: Date): void;
};

export type ReadyTimeForm = {
  baseTime: Date | null;
  control: Control<ReadyTimeFormValues>;
  submitForm(): void;
};

export function useReadyTimeForm({
  order,
  baseTime,
  defaultOffsetMinutes,
  onSubmit,
}: Options): ReadyTimeForm {
  const { getNow } = useServerClock();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(readyTimeFormSchema),
    values: { offsetMinutes: defaultOffsetMinutes },
  });
  const submitForm = handleSubmit(({ offsetMinutes }) =>
    onSubmit(calculateReadyAt(baseTime, offsetMinutes, getEarliestReadyAt(order, getNow()))),
  );
  return { baseTime, control, submitForm };
}
