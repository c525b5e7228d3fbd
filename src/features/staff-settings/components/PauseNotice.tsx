import { isOrderingPaused } from "@/domain/schedule";
import { useNow, useShopSettings } from "@/features/shop";
import { Notice } from "@/ui";
import Pause from "lucide-react-native/icons/pause";
import { useState, type ReactNode } from "react";
import { describePauseEnd } from "../settingsSummaries";
import { PauseSheet } from "./PauseSheet";

/** Renders nothing unless ordering is paused. */
export function PauseNotice({ className }: { className?: string }): ReactNode {
  const settings = useShopSettings();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {isOrderingPaused(settings, now) && (
        <Notice
          tone="warning"
          icon={Pause}
          title={`Paused until ${describePauseEnd(settings, now)}.`}
          message="Customers can still order for later."
          action={{ label: "Change", onPress: () => setIsSheetOpen(true) }}
          className={className}
        />
      )}
      {isSheetOpen && <PauseSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
