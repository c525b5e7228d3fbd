import { formatPhoneNumber, profileDetailsSchema, type Profile } from "@/domain/accounts";
import { useProfileMutation } from "@/features/auth";
import { ConnectivityBanner, FormTextField, ListCard, ListRow, ScreenBody } from "@/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import Mail from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";
import { useForm, useFormState } from "react-hook-form";
import { ProfileScreenLayout } from "./components/ProfileScreenLayout";
import { SaveProfileButton } from "./components/SaveProfileButton";

function ProfileForm({ profile: { name, phone, email } }: { profile: Profile }): ReactNode {
  const mutation = useProfileMutation();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(profileDetailsSchema),
    values: { name, phone: formatPhoneNumber(phone) },
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty } = useFormState({ control });
  const saveDetails = handleSubmit((details) => mutation.mutate(details));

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
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint="So we know whose order is whose."
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("phone")}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone number"
        hint="We'll only call about an order."
        autoComplete="tel"
        inputMode="tel"
      />
      {email !== null && (
        <ListCard>
          <ListRow icon={Mail} title="You sign in with" subtitle={email} />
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
