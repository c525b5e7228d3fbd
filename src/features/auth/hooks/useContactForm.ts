import { formatPhoneNumber, profileDetailsSchema, type Profile } from "@/domain/accounts";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";

export type ContactForm = UseFormReturn<Pick<Profile, "name" | "phone">>;

/** A refetched profile updates only the fields that the user has not edited. */
export function useContactForm({ name, phone }: Profile): ContactForm {
  return useForm({
    resolver: zodResolver(profileDetailsSchema),
    values: { name, phone: formatPhoneNumber(phone) },
    resetOptions: { keepDirtyValues: true },
  });
}
