import { getUserMessage, hasErrorCode } from "@/domain/api";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useState, type ReactNode } from "react";
import { useBoardQuery } from "../../hooks/useBoardQuery";
import { useRepeatingSound } from "../../hooks/useRepeatingSound";
import { AlertBanner } from "./AlertBanner";

/** Mounted for the length of one outage, so the next outage is not muted. */
export function ConnectionAlert(): ReactNode {
  const { error } = useBoardQuery();
  const [isMuted, setIsMuted] = useState(false);
  useRepeatingSound("connectionLost", !isMuted);

  const isAccessRefused = hasErrorCode(error, "permission_denied", "unauthenticated");
  return (
    <AlertBanner
      isCritical
      icon={WifiOff}
      title="Not receiving orders"
      message={isAccessRefused ? getUserMessage(error) : "Check the Wi-Fi. We'll keep trying."}
      action={isMuted ? undefined : { label: "Mute", onPress: () => setIsMuted(true) }}
    />
  );
}
