import { normalisePostcode, type AddressInput } from "@/domain/delivery";
import { Button, Text, TextField, useAnnouncement } from "@/ui";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { View } from "react-native";
import { useLocationLookup } from "../hooks/useLocationLookup";

type Props = { control: Control<AddressInput>; onSubmitEditing(): void };

export function PostcodeField({ control, onSubmitEditing }: Props): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: "postcode" });
  const locationLookup = useLocationLookup(onChange);
  useAnnouncement(locationLookup.message);

  function handleChangeText(text: string): void {
    locationLookup.reset();
    onChange(text);
  }

  function handleBlur(): void {
    // Leaving the empty field, for example to press "Use my location", is not an error yet.
    if (value === "") return;
    onChange(normalisePostcode(value) ?? value);
    onBlur();
  }

  return (
    <View className="gap-3">
      {locationLookup.isOffered && (
        <Button
          variant="secondary"
          size="compact"
          icon={LocateFixed}
          label="Use my location"
          isLoading={locationLookup.isPending}
          onPress={locationLookup.start}
        />
      )}
      {locationLookup.message ? (
        <Text variant="small" color="muted">
          {locationLookup.message}
        </Text>
      ) : null}
      <TextField
        ref={ref}
        label="Postcode"
        value={value}
        errorMessage={error?.message}
        autoComplete="postal-code"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onBlur={handleBlur}
        onSubmitEditing={onSubmitEditing}
      />
    </View>
  );
}
