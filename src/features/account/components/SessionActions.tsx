import { usePushUnregistration } from "@/features/notifications";
import { useServices } from "@/providers";
import { ConfirmationSheet, ListCard, ListRow, showToast } from "@/ui";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import LogOut from "lucide-react-native/icons/log-out";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState, type ReactNode } from "react";

function SignOutSheet({ onClose }: { onClose(): void }): ReactNode {
  const { authentication } = useServices();
  const unregisterPushToken = usePushUnregistration();
  const {
    mutate: signOut,
    isPending,
    error,
  } = useMutation({
    async mutationFn() {
      await unregisterPushToken();
      await authentication.signOut();
    },
    onSuccess: () => showToast("You're signed out."),
  });
  return (
    <ConfirmationSheet
      title="Sign out?"
      message="This clears your basket and details from this device. Your orders and addresses stay in your account."
      confirmLabel="Sign out"
      cancelLabel="Stay signed in"
      isLoading={isPending}
      error={error}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}

export function SessionActions(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow icon={LogOut} title="Sign out" onPress={() => setIsConfirming(true)} />
        <ListRow
          icon={Trash2}
          color="brand"
          title="Delete account"
          onPress={() => router.navigate("/delete-account")}
        />
      </ListCard>
      {isConfirming && <SignOutSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
