import { ALLERGENS, type Allergen } from "@/domain/allergens";
import { AllergyPicker, CrossContaminationNotice } from "@/features/allergies";
import { useProfileMutation } from "@/features/auth";
import { setOrderAllergies, useBasketStore } from "@/stores";
import { ConnectivityBanner, ScreenBody, Text } from "@/ui";
import { useState, type ReactNode } from "react";
import { ProfileScreenLayout } from "./components/ProfileScreenLayout";
import { SaveProfileButton } from "./components/SaveProfileButton";

/** An order's own declaration overrides the profile, so it would hide a newly saved allergy. */
function addToOrderAllergies(savedAllergies: Allergen[]): void {
  const orderAllergies = useBasketStore.getState().allergies;
  if (orderAllergies === null) return;
  setOrderAllergies(
    ALLERGENS.filter(
      (allergen) => orderAllergies.includes(allergen) || savedAllergies.includes(allergen),
    ),
  );
}

function AllergyForm({ savedAllergies }: { savedAllergies: Allergen[] }): ReactNode {
  const mutation = useProfileMutation();
  const [editedAllergies, setEditedAllergies] = useState<Allergen[] | null>(null);
  const allergies = editedAllergies ?? savedAllergies;
  const hasChanges = allergies.join() !== savedAllergies.join();

  function saveAllergies(): void {
    addToOrderAllergies(allergies);
    mutation.mutate({ allergies });
  }

  return (
    <ScreenBody
      footer={
        <SaveProfileButton
          label="Save allergies"
          mutation={mutation}
          hasChanges={hasChanges}
          onPress={saveAllergies}
        />
      }
    >
      <ConnectivityBanner message="Saving needs a connection." />
      <Text color="muted">
        Choose what you&apos;re allergic to. We&apos;ll flag dishes that contain it and tell the
        kitchen each time you order.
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
