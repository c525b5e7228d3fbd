import {
  formatPhoneNumber,
  phoneNumberSchema,
  profileDetailsSchema,
  type Profile,
} from "@/domain/accounts";
import { ContactFields, useProfileMutation } from "@/features/auth";
import { Button, ErrorNotice, ListRow, Sheet } from "@/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import Phone from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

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
  const form = useForm({
    resolver: zodResolver(contactSchema),
    values: { name: profile.name, phone: formatPhoneNumber(profile.phone) },
  });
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
