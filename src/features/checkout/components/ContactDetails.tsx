import { formatPhoneNumber, profileDetailsSchema, type Profile } from "@/domain/accounts";
import { useProfileMutation } from "@/features/auth";
import { Button, ErrorNotice, FormTextField, ListRow, Sheet } from "@/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import Phone from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

const PHONE_HINT = "We'll only call about this order";

export function ContactRow({
  profile: { name, phone },
  onPress,
}: {
  profile: Profile;
  onPress(): void;
}): ReactNode {
  const title =
    name && phone ? `${name} · ${formatPhoneNumber(phone)}` : "Add your name and number";
  return <ListRow icon={Phone} title={title} subtitle={PHONE_HINT} onPress={onPress} />;
}

type SheetProps = { profile: Profile; isOpen: boolean; onClose(): void };

/** Stays mounted while closed, so that dismissing the sheet keeps what was typed. */
export function ContactSheet({ profile, isOpen, onClose }: SheetProps): ReactNode {
  const profileMutation = useProfileMutation();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(profileDetailsSchema),
    values: { name: profile.name, phone: formatPhoneNumber(profile.phone) },
  });
  const saveContact = handleSubmit((contact) =>
    profileMutation.mutate(contact, { onSuccess: onClose }),
  );

  if (!isOpen) return null;
  return (
    <Sheet title="Your details" onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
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
        hint={PHONE_HINT}
        autoComplete="tel"
        keyboardType="phone-pad"
        onSubmitEditing={() => saveContact()}
      />
      <ErrorNotice error={profileMutation.error} />
      <Button label="Save" isLoading={profileMutation.isPending} onPress={saveContact} />
    </Sheet>
  );
}
