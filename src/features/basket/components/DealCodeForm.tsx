import { getUserMessage } from "@/domain/api";
import { dealCodeSchema } from "@/domain/basket";
import { isDealErrorResolvable } from "@/domain/checkout";
import type { CustomerDeals } from "@/domain/deals";
import { priceBasket } from "@/domain/pricing";
import { useApiMutation } from "@/providers";
import { Button, FormTextField } from "@/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import type { PricedBasket } from "../hooks/usePricedBasket";

const formSchema = z.object({ dealCode: dealCodeSchema });

type Props = { pricedBasket: PricedBasket; onValidCode(dealCode: string): void };

export function DealCodeForm({ pricedBasket: { basket, context }, onValidCode }: Props): ReactNode {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { dealCode: "" },
  });
  const dealLookup = useApiMutation("getDeals", { invalidates: ["getDeals"] });

  function validateCode(dealCode: string, customerDeals: CustomerDeals): void {
    const { dealError } = priceBasket({ ...basket, dealCode }, { ...context, ...customerDeals });
    if (dealError && !isDealErrorResolvable(dealError)) {
      setError("dealCode", { message: dealError.message });
    } else {
      onValidCode(dealCode);
    }
  }

  const submitCode = handleSubmit(({ dealCode }) =>
    dealLookup.mutate(
      { dealCode },
      {
        onSuccess: (customerDeals) => validateCode(dealCode, customerDeals),
        onError: (error) => setError("dealCode", { message: getUserMessage(error) }),
      },
    ),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="dealCode"
        label="Deal code"
        hint="One deal per order."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitCode()}
      />
      <Button label="Apply" isLoading={dealLookup.isPending} onPress={submitCode} />
    </>
  );
}
