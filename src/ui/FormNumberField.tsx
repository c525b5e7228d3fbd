import { formatPence, parsePoundsToPence } from "@/domain/money";
import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import type { FormFieldProps } from "./FormTextField";
import { TextField } from "./TextField";

const NUMBER_FORMATS = {
  /** Typed in pounds, held in pence. */
  pounds: {
    formatValue: (pence: number): string => formatPence(pence).replace("£", ""),
    parseText: (text: string): number => parsePoundsToPence(text) ?? NaN,
    inputProps: { prefix: "£", keyboardType: "decimal-pad" },
  },
  integer: {
    formatValue: (value: number): string => String(value),
    parseText: (text: string): number => Number(text),
    inputProps: { keyboardType: "number-pad" },
  },
} as const;

type Props<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  format: keyof typeof NUMBER_FORMATS;
};

/** A `TextField` bound to a numeric form value: null when empty, NaN when not a number. */
export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  format,
  ...props
}: Props<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const { formatValue, parseText, inputProps } = NUMBER_FORMATS[format];
  const [lastEdit, setLastEdit] = useState<{ text: string; value: number | null }>();

  function handleChangeText(text: string): void {
    const parsedValue = text.trim() === "" ? null : parseText(text);
    setLastEdit({ text, value: parsedValue });
    onChange(parsedValue);
  }

  function getDisplayText(): string {
    // The typed text stays as typed until the form sets another value.
    if (lastEdit && Object.is(lastEdit.value, value)) return lastEdit.text;
    return Number.isFinite(value) ? formatValue(value) : "";
  }

  return (
    <TextField
      ref={ref}
      value={getDisplayText()}
      onChangeText={handleChangeText}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...inputProps}
      {...props}
    />
  );
}
