import { CallShopButton } from "@/features/shop";
import { ListCard, ListRow, Screen, ScreenBody, Section, StackHeader, Text } from "@/ui";
import Bell from "lucide-react-native/icons/bell";
import CreditCard from "lucide-react-native/icons/credit-card";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";

export function PrivacyScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Your data" fallbackHref="/account" />
      <ScreenBody>
        <Text color="muted">
          We keep what we need to cook your order and get it to you. This app has no adverts and
          doesn&apos;t track you.
        </Text>
        <Section title="What we keep">
          <ListCard>
            <ListRow
              icon={UserRound}
              title="Your details"
              subtitle="Your email address for signing in and receipts, and the name, number and addresses you save."
            />
            <ListRow
              icon={ReceiptText}
              title="Your orders"
              subtitle="Staff see each one with its name, number, address, notes and allergies."
            />
            <ListRow
              icon={ShieldAlert}
              title="Your allergies"
              subtitle="Kept with the order, and in your profile only if you choose to save them."
            />
            <ListRow
              icon={Bell}
              title="A code for this device"
              subtitle="For order notifications, if you allow them. It's removed when you sign out."
            />
            <ListRow
              icon={TriangleAlert}
              title="Fault reports"
              subtitle="If the app goes wrong, it tells us what failed. Reports aren't linked to your account."
            />
          </ListCard>
        </Section>
        <Section title="What we don't keep">
          <ListCard>
            <ListRow
              icon={CreditCard}
              title="Card numbers"
              subtitle="They never reach the app or the shop."
            />
            <ListRow
              icon={LocateFixed}
              title="Your location"
              subtitle="It's used only to find your postcode, and only when you ask."
            />
          </ListCard>
        </Section>
        <Section title="Who else handles it">
          <Text color="muted">
            Google&apos;s Firebase stores it for us. Our email provider sends codes and receipts,
            Apple or Google delivers notifications, and Mapbox supplies maps.
          </Text>
        </Section>
        <Section title="Deleting it">
          <Text color="muted">
            Choose Delete account in Account. The shop then keeps only sales records without your
            details, and a scrambled note of any one-off deals you&apos;ve used.
          </Text>
        </Section>
        <CallShopButton />
      </ScreenBody>
    </Screen>
  );
}
