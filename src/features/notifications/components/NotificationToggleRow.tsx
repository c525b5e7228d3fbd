import { getUserMessage } from "@/domain/api";
import { useProfileMutation, useProfileQuery } from "@/features/auth";
import { useServices } from "@/providers";
import { ListRow, showToast, Toggle } from "@/ui";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactNode } from "react";
import { useNotificationPrompt } from "../hooks/usePushPermission";
import { usePushStore } from "../usePushStore";

const TITLE = "Order notifications";

/** On only when both the profile and this device's permission allow notifications. */
export function NotificationToggleRow(): ReactNode {
  const { pushNotifications } = useServices();
  const permission = usePushStore((state) => state.permission);
  const promptForPermission = useNotificationPrompt();
  const { data: profile } = useProfileQuery();
  const { mutate: updateProfile, isPending, variables } = useProfileMutation();
  const isEnabled = (isPending ? variables : profile)?.notificationsEnabled === true;

  function handleChange(notificationsEnabled: boolean): void {
    if (notificationsEnabled) promptForPermission();
    if (notificationsEnabled === isEnabled) return;
    updateProfile(
      { notificationsEnabled },
      { onError: (error) => showToast(getUserMessage(error)) },
    );
  }

  if (permission === "denied") {
    return (
      <ListRow
        icon={BellOff}
        title={TITLE}
        subtitle="Blocked on this device. Open Settings to allow them."
        onPress={pushNotifications.openSystemSettings}
      />
    );
  }
  return (
    <ListRow
      icon={Bell}
      title={TITLE}
      subtitle="Order updates, never adverts"
      trailing={
        <Toggle
          label={TITLE}
          isOn={isEnabled && permission === "granted"}
          disabled={!profile || isPending}
          onChange={handleChange}
        />
      }
    />
  );
}
