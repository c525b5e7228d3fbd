import {
  Button,
  ConfirmationSheet,
  ConnectivityBanner,
  ListCard,
  ListRow,
  ScreenBody,
  Section,
} from "@/ui";
import MapPin from "lucide-react-native/icons/map-pin";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Soup from "lucide-react-native/icons/soup";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import UserRound from "lucide-react-native/icons/user-round";
import { useState, type ReactNode } from "react";
import { ProfileScreenLayout } from "./components/ProfileScreenLayout";
import { useAccountDeletion } from "./hooks/useAccountDeletion";

function DeletionSheet({ onClose }: { onClose(): void }): ReactNode {
  const { mutate: deleteAccount, isPending, error } = useAccountDeletion();
  return (
    <ConfirmationSheet
      title="Delete your account?"
      message="This is immediate and can't be undone."
      confirmLabel="Delete for good"
      cancelLabel="Keep my account"
      isLoading={isPending}
      error={error}
      onConfirm={deleteAccount}
      onClose={onClose}
    />
  );
}

function DeletionSummary(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <ScreenBody
      footer={
        <Button
          variant="dangerSolid"
          label="Delete my account"
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <ConnectivityBanner message="Deleting your account needs a connection." />
      <Section title="What we delete">
        <ListCard>
          <ListRow
            icon={UserRound}
            title="Your details"
            subtitle="Your name, email address, phone number and allergies."
          />
          <ListRow
            icon={MapPin}
            title="Your addresses"
            subtitle="Along with their delivery notes."
          />
          <ListRow
            icon={Soup}
            title="Your order history"
            subtitle="You won't be able to reorder or open receipts."
          />
        </ListCard>
      </Section>
      <Section title="What the shop keeps">
        <ListCard>
          <ListRow
            icon={ReceiptText}
            title="Sales records"
            subtitle="The dishes, amounts and times of your orders, without your details."
          />
          <ListRow
            icon={TicketPercent}
            title="One-off deals you've used"
            subtitle="Kept as a scrambled code, so a new account doesn't renew them."
          />
        </ListCard>
      </Section>
      {isConfirming && <DeletionSheet onClose={() => setIsConfirming(false)} />}
    </ScreenBody>
  );
}

export function DeleteAccountScreen(): ReactNode {
  return (
    <ProfileScreenLayout
      title="Delete account"
      signInMessage="Sign in to the account that you want to delete."
    >
      {() => <DeletionSummary />}
    </ProfileScreenLayout>
  );
}
