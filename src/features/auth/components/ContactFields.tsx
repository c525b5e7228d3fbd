import { FormTextField } from "@/ui";
import type { ReactNode } from "react";
import type { ContactForm } from "../hooks/useContactForm";

type Props = { form: ContactForm; onSubmit(): void };

export function ContactFields({ form: { control, setFocus }, onSubmit }: Props): ReactNode {
  return (
    <>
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
        hint="We'll only call about an order."
        autoComplete="tel"
        inputMode="tel"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
