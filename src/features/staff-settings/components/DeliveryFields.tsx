import type { CallInput } from "@/domain/api";
import type { Coordinates } from "@/domain/delivery";
import { Divider, FormNumberField } from "@/ui";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { DeliveryRadiusField } from "./DeliveryRadiusField";

type Props = {
  control: Control<CallInput<"updateDeliverySettings">>;
  shop: Coordinates;
  maxRadiusM: number;
};

export function DeliveryFields({ control, shop, maxRadiusM }: Props): ReactNode {
  const { value: radiusM, onChange: setRadiusM } = useController({
    control,
    name: "deliveryRadiusM",
  }).field;
  return (
    <>
      <DeliveryRadiusField
        shop={shop}
        radiusM={radiusM}
        maxRadiusM={maxRadiusM}
        onChange={setRadiusM}
      />
      <Divider />
      <FormNumberField
        control={control}
        name="deliveryFeePence"
        format="pounds"
        label="Delivery fee"
        selectTextOnFocus
      />
      <FormNumberField
        control={control}
        name="freeDeliveryOverPence"
        format="pounds"
        label="Free delivery from"
        selectTextOnFocus
        hint="Before any discount. Leave empty to always charge."
      />
      <FormNumberField
        control={control}
        name="minOrderPence"
        format="pounds"
        label="Minimum order"
        selectTextOnFocus
        hint="After any discount. Collection has no minimum."
      />
      <FormNumberField
        control={control}
        name="deliveryMinutes"
        format="integer"
        label="Delivery time"
        suffix="minutes"
        hint="How long the journey usually takes."
      />
    </>
  );
}
