import type { Profile } from "@/domain/accounts";
import { useProfileMutation, useProfileQuery } from "@/features/auth";
import { setOrderAllergies } from "@/stores";
import { Button, Checkbox, ErrorNotice, Sheet, Text } from "@/ui";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useDeclaredAllergies } from "../hooks/useDeclaredAllergies";
import { AllergyPicker } from "./AllergyPicker";
import { CrossContaminationNotice } from "./CrossContaminationNotice";

/** Each tap applies to the order at once, so dismissing the sheet cannot lose an allergy. */
export function AllergySheet({ onClose }: { onClose(): void }): ReactNode {
  const allergies = useDeclaredAllergies();
  const { data: profile } = useProfileQuery();
  const profileMutation = useProfileMutation();
  const [savesToProfile, setSavesToProfile] = useState(false);

  function handleProfileSaved(savedProfile: Profile): void {
    setOrderAllergies(allergies, savedProfile.allergies);
    onClose();
  }

  function handleDone(): void {
    if (savesToProfile) profileMutation.mutate({ allergies }, { onSuccess: handleProfileSaved });
    else onClose();
  }

  return (
    <Sheet title="Any allergies?" onClose={onClose}>
      <Text color="muted">
        For this order, we&apos;ll flag dishes that contain them and tell the kitchen.
      </Text>
      <AllergyPicker
        allergies={allergies}
        onChange={(selectedAllergies) =>
          setOrderAllergies(selectedAllergies, profile?.allergies ?? [])
        }
      />
      <View>
        {/* A save replaces the saved allergies, so they must have loaded first. */}
        {profile && (
          <Checkbox
            label="Save to my profile for future orders"
            isChecked={savesToProfile}
            onChange={setSavesToProfile}
          />
        )}
        <CrossContaminationNotice />
      </View>
      <ErrorNotice error={profileMutation.error} />
      <Button label="Done" isLoading={profileMutation.isPending} onPress={handleDone} />
    </Sheet>
  );
}
