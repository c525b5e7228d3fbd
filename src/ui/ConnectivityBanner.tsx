import { useConnectivity } from "@/providers";
import { useQueryClient } from "@tanstack/react-query";
import CloudOff from "lucide-react-native/icons/cloud-off";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { Notice } from "./Notice";

type Props = {
  /** What the outage means on this screen: "Showing your saved menu." */
  message: string;
  className?: string;
};

/** Renders nothing while the backend is reachable. */
export function ConnectivityBanner({ message, className }: Props): ReactNode {
  const connectivity = useConnectivity();
  const queryClient = useQueryClient();
  if (connectivity === "online") return null;
  if (connectivity === "offline") {
    return (
      <Notice icon={WifiOff} title="You're offline." message={message} className={className} />
    );
  }
  return (
    <Notice
      icon={CloudOff}
      tone="warning"
      title="We can't reach the shop."
      message={message}
      action={{ label: "Retry", onPress: () => queryClient.invalidateQueries() }}
      className={className}
    />
  );
}
