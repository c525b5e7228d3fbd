import {
  addressInputSchema,
  normalisePostcode,
  type AddressInput,
  type GeocodeResult,
} from "@/domain/delivery";
import { useApiMutation, useApiQuery, useConnectivity } from "@/providers";
import { setSelectedAddressId } from "@/stores";
import {
  Button,
  ErrorNotice,
  FormTextField,
  playTapHaptic,
  ScreenBody,
  Text,
  UnsavedChangesGuard,
} from "@/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useFormState, useWatch } from "react-hook-form";
import { View } from "react-native";
import { AddressZoneMap } from "./AddressZoneMap";
import { DeliveryAvailability } from "./DeliveryAvailability";
import { LabelField } from "./LabelField";
import { PostcodeField } from "./PostcodeField";

function findDisabledReason(result: GeocodeResult | undefined, isOffline: boolean): string | null {
  if (isOffline) return "Reconnect to save this address.";
  if (result?.status === "not_found") return "Correct the postcode to save this address.";
  if (result?.coordinates === null) return "This address is too far away to save.";
  return null;
}

type Props = { addressId: string; defaultValues: AddressInput; isNew: boolean };

export function AddressForm({ addressId, defaultValues, isNew }: Props): ReactNode {
  const { control, handleSubmit, setFocus, setValue } = useForm<AddressInput>({
    resolver: zodResolver(addressInputSchema),
    defaultValues,
    mode: "onTouched",
  });
  const { isDirty, dirtyFields } = useFormState({ control });
  const postcode = normalisePostcode(useWatch({ control, name: "postcode" }));
  const geocodeQuery = useApiQuery(
    "geocode",
    { postcode: postcode ?? "" },
    { enabled: postcode !== null },
  );
  const saveMutation = useApiMutation("saveAddress", {
    invalidates: ["listAddresses"],
    onSuccess() {
      playTapHaptic();
      if (isNew) setSelectedAddressId(addressId);
    },
  });
  const disabledReason = findDisabledReason(geocodeQuery.data, useConnectivity() === "offline");
  // A customer who has only checked a postcode can leave without a question.
  const hasChanges = isNew ? Boolean(dirtyFields.line1 || dirtyFields.notes) : isDirty;

  const footer = (
    <>
      <ErrorNotice error={disabledReason ? null : saveMutation.error} />
      {disabledReason ? (
        <Text variant="small" color="muted" className="text-center">
          {disabledReason}
        </Text>
      ) : null}
      <Button
        label="Save address"
        disabled={disabledReason !== null}
        isLoading={saveMutation.isPending || saveMutation.isSuccess}
        onPress={handleSubmit((address) => saveMutation.mutate({ ...address, id: addressId }))}
      />
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <AddressZoneMap destination={geocodeQuery.data?.coordinates ?? null} />
      <View className="gap-2">
        <PostcodeField control={control} onSubmitEditing={() => setFocus("line1")} />
        <DeliveryAvailability query={geocodeQuery} />
      </View>
      <FormTextField
        control={control}
        name="line1"
        label="House number and street"
        autoComplete="address-line1"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("notes")}
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes for the driver (optional)"
        placeholder="e.g. Blue door, ring the top bell"
        multiline
      />
      <LabelField
        control={control}
        onSelect={(label) => setValue("label", label, { shouldDirty: true })}
      />
      <UnsavedChangesGuard
        hasChanges={hasChanges}
        isFinished={saveMutation.isSuccess}
        fallbackHref="/addresses"
      />
    </ScreenBody>
  );
}
