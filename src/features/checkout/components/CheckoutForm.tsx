import type { Profile } from "@/domain/accounts";
import { sumQuantities } from "@/domain/basket";
import { findCheckoutError } from "@/domain/checkout";
import { formatShopAddress } from "@/domain/receipts";
import { formatCount } from "@/domain/text";
import { DeliveryAddressRow } from "@/features/addresses";
import { AllergySheet } from "@/features/allergies";
import {
  DealErrorNotice,
  FulfilmentControl,
  QuoteChangesCard,
  QuoteTotals,
  type PricedBasket,
} from "@/features/basket";
import { ShopStatusNotice } from "@/features/shop";
import { setFulfilment } from "@/stores";
import { ConnectivityBanner, ListCard, ListRow, ScreenBody, Section } from "@/ui";
import { router } from "expo-router";
import Store from "lucide-react-native/icons/store";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAttemptTaskStore } from "../attempt/attemptTask";
import { useCheckout } from "../hooks/useCheckout";
import { CheckoutFooter } from "./CheckoutFooter";
import { ContactRow, ContactSheet } from "./ContactDetails";
import { DoubleTapGuard } from "./DoubleTapGuard";
import { AllergiesRow, AllergyConflictsCard } from "./OrderAllergies";
import { OrderTimeRow, OrderTimeSheet } from "./OrderTime";
import { PaymentMethodPicker } from "./PaymentMethodPicker";

type Props = {
  pricedBasket: PricedBasket;
  profile: Profile;
  /** False until the saved addresses have loaded. */
  hasNoSavedAddress: boolean;
};

export function CheckoutForm({ pricedBasket, profile, hasNoSavedAddress }: Props): ReactNode {
  const { state, review, allergyConfirmation, paymentMethods, paymentMethod, placeOrder } =
    useCheckout(pricedBasket, profile);
  const { quote, fulfilment, settings } = state;
  const { lines, dealCode } = pricedBasket.basket;
  const { now } = pricedBasket.context;
  const isSubmitting = useAttemptTaskStore(({ runningTask }) => runningTask === "submit");
  const [openSheet, setOpenSheet] = useState<"time" | "contact" | "allergies" | null>(null);

  const footer = (
    <DoubleTapGuard isSheetOpen={openSheet !== null}>
      <CheckoutFooter
        totalPence={quote.totalPence}
        paymentMethod={paymentMethod}
        checkoutError={findCheckoutError(state, now)}
        nextSteps={{
          address: hasNoSavedAddress
            ? { label: "Add your address", onPress: () => router.navigate("/address/new") }
            : undefined,
          contact: { label: "Add your details", onPress: () => setOpenSheet("contact") },
        }}
        errorActions={{
          basket: { label: "Edit basket", onPress: () => router.dismissTo("/basket") },
          address: { label: "Collect instead", onPress: () => setFulfilment("collection") },
          time: { label: "Choose", onPress: () => setOpenSheet("time") },
        }}
        onPlaceOrder={placeOrder}
      />
    </DoubleTapGuard>
  );

  return (
    <ScreenBody footer={footer}>
      <View className="gap-4" style={isSubmitting ? styles.inert : undefined}>
        <ConnectivityBanner message="Your basket is saved." />
        <QuoteChangesCard review={review} />
        <FulfilmentControl fulfilment={fulfilment} />
        <ShopStatusNotice />
        <ListCard>
          {fulfilment === "delivery" ? (
            <DeliveryAddressRow />
          ) : (
            <ListRow
              icon={Store}
              title="Collect from Lantern Lane"
              subtitle={formatShopAddress(settings)}
            />
          )}
          <OrderTimeRow state={state} now={now} onPress={() => setOpenSheet("time")} />
          <ContactRow profile={profile} onPress={() => setOpenSheet("contact")} />
          <AllergiesRow
            allergies={allergyConfirmation.allergies}
            onPress={() => setOpenSheet("allergies")}
          />
        </ListCard>
        <AllergyConflictsCard confirmation={allergyConfirmation} />
        {quote.totalPence > 0 && (
          <PaymentMethodPicker
            methods={paymentMethods}
            selectedMethod={paymentMethod}
            fulfilment={fulfilment}
          />
        )}
        <Section title="Summary">
          {dealCode !== null && <DealErrorNotice dealCode={dealCode} dealError={quote.dealError} />}
          <QuoteTotals
            subtotalLabel={formatCount(sumQuantities(lines), "item")}
            quote={quote}
            fulfilment={fulfilment}
          />
        </Section>
      </View>
      {openSheet === "time" && (
        <OrderTimeSheet state={state} now={now} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === "allergies" && <AllergySheet onClose={() => setOpenSheet(null)} />}
      <ContactSheet
        profile={profile}
        isOpen={openSheet === "contact"}
        onClose={() => setOpenSheet(null)}
      />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: "none" } });
