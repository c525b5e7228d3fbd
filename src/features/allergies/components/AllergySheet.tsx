import { useProfileMutation } from "@/features/auth";
import { setOrderAllergies, useSession } from "@/stores";
import { Button, Checkbox, ErrorNotice, Sheet, Text } from "@/ui";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useDeclaredAllergies } from "../hooks/useDeclaredAllergies";
import { AllergyPicker } from "./AllergyPicker";
import { CrossContaminationNotice } from "./CrossContaminationNotice";

/** Each tap applies to the order at once, so dismissing the sheet cannot lose an allergy. */
export function AllergySheet({ onClose }: { onClose(): void }): ReactNode {
  const allergies = useDeclaredAllergies();
  const session = useSession();
  const profileMutation = useProfileMutation();
  const [savesToProfile, setSavesToProfile] = useState(false);

  function handleProfileSaved(): void {
    setOrderAllergies(null);
    onClose();
  }

  function handleDone(): void {
    if (savesToProfile) profileMutation.mutate({ allergies }, { onSuccess: handleProfileSaved });
    else onClose();
  }

  return (
    <Sheet title="Any allergies?" onClose={onClose}>
      <Text color="muted">We&apos;ll flag dishes that contain them and tell the kitchen.</Text>
      <AllergyPicker allergies={allergies} onChange={setOrderAllergies} />
      <View>
        {session && (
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
