import type { Allergen } from "@/domain/allergens";
import { AllergyPicker, CrossContaminationNotice } from "@/features/allergies";
import { useProfileMutation } from "@/features/auth";
import { ConnectivityBanner, ScreenBody, Text } from "@/ui";
import { useState, type ReactNode } from "react";
import { ProfileScreenLayout } from "./components/ProfileScreenLayout";
import { SaveProfileButton } from "./components/SaveProfileButton";

function AllergyForm({ savedAllergies }: { savedAllergies: Allergen[] }): ReactNode {
  const mutation = useProfileMutation();
  const [editedAllergies, setEditedAllergies] = useState<Allergen[] | null>(null);
  const allergies = editedAllergies ?? savedAllergies;
  const hasChanges = allergies.join() !== savedAllergies.join();

  return (
    <ScreenBody
      footer={
        <SaveProfileButton
          label="Save allergies"
          mutation={mutation}
          hasChanges={hasChanges}
          onPress={() => mutation.mutate({ allergies })}
        />
      }
    >
      <ConnectivityBanner message="Saving needs a connection." />
      <Text color="muted">
        Choose what you&apos;re allergic to. We&apos;ll flag dishes that contain it and tell the
        kitchen every time.
      </Text>
      <AllergyPicker allergies={allergies} onChange={setEditedAllergies} />
      <CrossContaminationNotice />
    </ScreenBody>
  );
}

export function SavedAllergiesScreen(): ReactNode {
  return (
    <ProfileScreenLayout
      title="Your allergies"
      signInMessage="Save your allergies once, for every order."
    >
      {({ allergies }) => <AllergyForm savedAllergies={allergies} />}
    </ProfileScreenLayout>
  );
}
