import { applyCodeEdit, SIGN_IN_CODE_LENGTH } from "@/domain/accounts";
import { Text } from "@/ui";
import { clsx } from "clsx";
import { useState, type ReactNode } from "react";
import { TextInput, View } from "react-native";

/** Six boxes at this scale still fit a screen that is 320 points wide. */
const MAX_DIGIT_SCALE = 1.4;

type Props = { code: string; hasError: boolean; onChange(code: string): void };

/** One invisible field covers the boxes, so autofill, paste and screen readers see a single input. */
export function CodeInput({ code, hasError, onChange }: Props): ReactNode {
  const [isFocused, setIsFocused] = useState(false);

  function getBorderClass(index: number): string {
    const isActive = isFocused && index === code.length;
    if (hasError) return isActive ? "border-2 border-danger" : "border border-danger";
    return isActive ? "border-2 border-foreground" : "border border-outline";
  }

  return (
    <View className="max-w-md">
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={clsx(
              "h-[62px] flex-1 items-center justify-center rounded-field bg-surface",
              getBorderClass(index),
            )}
          >
            <Text variant="title" maxFontSizeMultiplier={MAX_DIGIT_SCALE}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Six-digit code"
        value={code}
        onChangeText={(text) => onChange(applyCodeEdit(code, text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        // iOS delivers no touches to a view whose opacity is below 0.01.
        className="absolute inset-0 text-transparent opacity-[0.02] web:outline-none"
      />
    </View>
  );
}
