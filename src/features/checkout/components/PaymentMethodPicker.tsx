import type { Fulfilment } from "@/domain/fields";
import type { PaymentMethod } from "@/domain/orders";
import { setPaymentMethod } from "@/stores";
import { Icon, ListCard, ListRow, Section, Text } from "@/ui";
import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import Banknote from "lucide-react-native/icons/banknote";
import CreditCard from "lucide-react-native/icons/credit-card";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

const METHOD_DISPLAY: Record<PaymentMethod, { title: string; icon: LucideIcon }> = {
  card: { title: "Card", icon: CreditCard },
  wallet: { title: "Wallet", icon: Wallet },
  cash: { title: "Cash", icon: Banknote },
};

function describePaymentTiming(paymentMethod: PaymentMethod, fulfilment: Fulfilment): string {
  if (paymentMethod !== "cash") return "You're only charged once we accept your order.";
  return fulfilment === "delivery" ? "Pay the driver at your door." : "Pay when you collect.";
}

function MethodTile({
  method,
  isSelected,
}: {
  method: PaymentMethod;
  isSelected: boolean;
}): ReactNode {
  const { title, icon } = METHOD_DISPLAY[method];
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => setPaymentMethod(method)}
      className={clsx(
        "min-h-[74px] flex-1 items-center justify-center gap-1 rounded-field border py-2 active:opacity-70",
        isSelected ? "border-brand bg-brand-tint" : "border-border bg-surface",
      )}
    >
      <Icon icon={icon} />
      <Text variant="bodyStrong">{title}</Text>
    </Pressable>
  );
}

type Props = { methods: PaymentMethod[]; selectedMethod: PaymentMethod; fulfilment: Fulfilment };

export function PaymentMethodPicker({ methods, selectedMethod, fulfilment }: Props): ReactNode {
  const timing = describePaymentTiming(selectedMethod, fulfilment);
  return (
    <Section title="Pay with">
      {methods.length === 1 ? (
        <ListCard>
          <ListRow {...METHOD_DISPLAY[selectedMethod]} subtitle={timing} />
        </ListCard>
      ) : (
        <>
          <View role="radiogroup" aria-label="Payment method" className="flex-row gap-2">
            {methods.map((method) => (
              <MethodTile key={method} method={method} isSelected={method === selectedMethod} />
            ))}
          </View>
          <Text variant="small" color="muted">
            {timing}
          </Text>
        </>
      )}
    </Section>
  );
}
