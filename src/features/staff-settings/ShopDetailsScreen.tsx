import { formatPhoneNumber } from "@/domain/accounts";
import type { CallInput } from "@/domain/api";
import type { MergeRules } from "@/domain/revisions";
import { shopDetailsSchema, type ShopSettings } from "@/domain/settings";
import { FormTextField, Text } from "@/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { SettingsForm } from "./components/SettingsForm";
import { SettingsPage } from "./components/SettingsPage";

const MERGE_RULES: MergeRules<CallInput<"updateShopDetails">> = {
  changeFormatters: {
    addressLine: ({ addressLine }) => `Number and street: ${addressLine}`,
    postcode: ({ postcode }) => `Postcode: ${postcode}`,
    phone: ({ phone }) => `Phone number: ${phone}`,
  },
};

function ShopDetailsForm({ settings }: { settings: ShopSettings }): ReactNode {
  const { addressLine, postcode, phone, revisions } = settings;
  const storedInput = {
    revision: revisions.details,
    addressLine,
    postcode,
    phone: formatPhoneNumber(phone),
  };
  const form = useForm({
    mode: "onTouched",
    resolver: zodResolver(shopDetailsSchema),
    defaultValues: storedInput,
  });

  return (
    <SettingsForm
      callName="updateShopDetails"
      form={form}
      storedInput={storedInput}
      mergeRules={MERGE_RULES}
      savedMessage="Shop details saved"
      fieldNamesByErrorCode={{ postcode_not_found: "postcode", limit_exceeded: "postcode" }}
    >
      <Text color="muted">Customers see these when they collect an order or need to call you.</Text>
      <FormTextField
        control={form.control}
        name="addressLine"
        label="Number and street"
        autoCapitalize="words"
        autoComplete="street-address"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("postcode")}
      />
      <FormTextField
        control={form.control}
        name="postcode"
        label="Postcode"
        hint="Delivery distances are measured from here."
        autoCapitalize="characters"
        autoComplete="postal-code"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("phone")}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label="Phone number"
        autoComplete="tel"
        keyboardType="phone-pad"
      />
    </SettingsForm>
  );
}

export function ShopDetailsScreen(): ReactNode {
  return (
    <SettingsPage title="Shop details">
      {({ settings }) => <ShopDetailsForm settings={settings} />}
    </SettingsPage>
  );
}
