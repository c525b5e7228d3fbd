import { useBottomSheetInternal } from "@gorhom/bottom-sheet";
import { clsx } from "clsx";
import { useState, type ReactNode, type Ref } from "react";
import {
  TextInput,
  View,
  type BlurEvent,
  type FocusEvent,
  type TextInputProps,
} from "react-native";
import { MAX_FONT_SCALE, Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

// Sets no line height: iOS misaligns the text of an input that has one.
export const TEXT_INPUT_CLASS =
  "min-w-0 flex-1 py-3 font-regular text-[16px] text-foreground placeholder:text-muted web:outline-none";

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="small" color="danger">
      {message}
    </Text>
  );
}

export type TextFieldProps = TextInputProps & {
  label: string;
  hint?: string;
  errorMessage?: string;
  prefix?: string;
  suffix?: string;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  hint,
  errorMessage,
  prefix,
  suffix,
  className,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  // An enclosing sheet rises above the keyboard only while it knows of a focused input.
  const sheetKeyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;

  function handleFocus(event: FocusEvent): void {
    setIsFocused(true);
    sheetKeyboardState?.set({ ...sheetKeyboardState.get(), target: event.nativeEvent.target });
    onFocus?.(event);
  }

  function handleBlur(event: BlurEvent): void {
    setIsFocused(false);
    onBlur?.(event);
  }

  const validBorderClass = isFocused ? "border-foreground" : "border-outline";
  return (
    <View className={clsx("gap-1.5", className)}>
      <Text variant="smallStrong">{label}</Text>
      <View
        className={clsx(
          "flex-row items-center gap-1.5 rounded-field border bg-surface px-3.5",
          errorMessage ? "border-danger" : validBorderClass,
        )}
      >
        {prefix ? <Text color="muted">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          textAlignVertical={props.multiline ? "top" : "center"}
          className={clsx(TEXT_INPUT_CLASS, props.multiline ? "min-h-20" : "min-h-12")}
          onFocus={handleFocus}
          onBlur={handleBlur}
          {...props}
        />
        {suffix ? <Text color="muted">{suffix}</Text> : null}
      </View>
      <FieldError message={errorMessage} />
      {hint && !errorMessage ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
