import {
  formatPhoneNumber,
  phoneNumberSchema,
  profileDetailsSchema,
  type Profile,
} from "@/domain/accounts";
import { ContactFields, useContactForm, useProfileMutation } from "@/features/auth";
import { Button, ErrorNotice, ListRow, Sheet } from "@/ui";
import Phone from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";

/** A profile may have no phone number, but an order needs one. */
const contactSchema = profileDetailsSchema.extend({ phone: phoneNumberSchema });

export function ContactRow({
  profile: { name, phone },
  onPress,
}: {
  profile: Profile;
  onPress(): void;
}): ReactNode {
  const title =
    name && phone ? `${name} · ${formatPhoneNumber(phone)}` : "Add your name and number";
  return (
    <ListRow
      icon={Phone}
      title={title}
      subtitle="We'll only call about this order"
      onPress={onPress}
    />
  );
}

type SheetProps = { profile: Profile; isOpen: boolean; onClose(): void };

/** Stays mounted while closed, so that dismissing the sheet keeps what was typed. */
export function ContactSheet({ profile, isOpen, onClose }: SheetProps): ReactNode {
  const profileMutation = useProfileMutation();
  const form = useContactForm(profile, contactSchema);
  const saveContact = form.handleSubmit((contact) =>
    profileMutation.mutate(contact, { onSuccess: onClose }),
  );

  if (!isOpen) return null;
  return (
    <Sheet title="Your details" onClose={onClose}>
      <ContactFields form={form} onSubmit={saveContact} />
      <ErrorNotice error={profileMutation.error} />
      <Button label="Save" isLoading={profileMutation.isPending} onPress={saveContact} />
    </Sheet>
  );
}
