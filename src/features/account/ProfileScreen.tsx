import { profileDetailsSchema, type Profile } from "@/domain/accounts";
import { ContactFields, useContactForm, useProfileMutation } from "@/features/auth";
import { ConnectivityBanner, ListCard, ListRow, ScreenBody } from "@/ui";
import Mail from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { ProfileScreenLayout } from "./components/ProfileScreenLayout";
import { SaveProfileButton } from "./components/SaveProfileButton";

function ProfileForm({ profile }: { profile: Profile }): ReactNode {
  const mutation = useProfileMutation();
  const form = useContactForm(profile, profileDetailsSchema);
  const { isDirty } = useFormState({ control: form.control });
  const saveDetails = form.handleSubmit((details) => mutation.mutate(details));

  return (
    <ScreenBody
      footer={
        <SaveProfileButton
          label="Save details"
          mutation={mutation}
          hasChanges={isDirty}
          onPress={saveDetails}
        />
      }
    >
      <ConnectivityBanner message="Saving needs a connection." />
      <ContactFields form={form} onSubmit={saveDetails} />
      {profile.email !== null && (
        <ListCard>
          <ListRow icon={Mail} title="You sign in with" subtitle={profile.email} />
        </ListCard>
      )}
    </ScreenBody>
  );
}

export function ProfileScreen(): ReactNode {
  return (
    <ProfileScreenLayout
      title="Your details"
      signInMessage="Save your name and number for a quicker checkout."
    >
      {(profile) => <ProfileForm profile={profile} />}
    </ProfileScreenLayout>
  );
}
