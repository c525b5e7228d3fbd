import { formatPhoneNumber, type Profile } from "@/domain/accounts";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";

type Contact = Pick<Profile, "name" | "phone">;
export type ContactForm = UseFormReturn<Contact>;

/** A refetched profile updates only the fields that the user has not edited. */
export function useContactForm(
  { name, phone }: Contact,
  schema: z.ZodType<Contact, Contact>,
): ContactForm {
  return useForm({
    resolver: zodResolver(schema),
    values: { name, phone: formatPhoneNumber(phone) },
    resetOptions: { keepDirtyValues: true },
  });
}
