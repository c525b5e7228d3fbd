import CircleX from "lucide-react-native/icons/circle-x";
import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { Pressable, TextInput, View, type TextInputProps } from "react-native";
import { Icon } from "./Icon";
import { MAX_FONT_SCALE } from "./Text";
import { TEXT_INPUT_CLASS } from "./TextField";

type Props = Pick<TextInputProps, "keyboardType" | "maxLength"> & {
  /** The placeholder and accessible name. */
  label: string;
  value: string;
  onChangeText(text: string): void;
};

export function SearchField({ label, value, onChangeText, ...props }: Props): ReactNode {
  return (
    <View className="min-h-12 flex-row items-center gap-2.5 rounded-field bg-fill pl-3.5">
      <Icon icon={Search} color="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className={TEXT_INPUT_CLASS}
        {...props}
      />
      {value !== "" && (
        <Pressable
          role="button"
          aria-label="Clear search"
          onPress={() => onChangeText("")}
          className="h-11 w-11 items-center justify-center active:opacity-60"
        >
          <Icon icon={CircleX} color="muted" />
        </Pressable>
      )}
    </View>
  );
}
