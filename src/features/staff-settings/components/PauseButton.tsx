import { getUserMessage } from "@/domain/api";
import { isOrderingPaused } from "@/domain/schedule";
import { useNow, useShopSettings } from "@/features/shop";
import { useApiMutation } from "@/providers";
import { Button, IconButton, showToast } from "@/ui";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { useState, type ReactNode } from "react";
import { PauseSheet } from "./PauseSheet";

/** Opens `PauseSheet` or, while ordering is paused, resumes it in one tap. */
export function PauseButton({ isIconOnly = false }: { isIconOnly?: boolean }): ReactNode {
  const isPaused = isOrderingPaused(useShopSettings(), useNow());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate: setPause, isPending } = useApiMutation("setPause", {
    invalidates: ["getSettings"],
    onError: (error) => showToast(getUserMessage(error)),
  });
  const action = isPaused
    ? { icon: Play, label: "Resume", onPress: () => setPause({ pause: "resume" }) }
    : { icon: Pause, label: "Pause", onPress: () => setIsSheetOpen(true) };

  return (
    <>
      {isIconOnly ? (
        <IconButton {...action} disabled={isPending} />
      ) : (
        <Button
          {...action}
          size="compact"
          variant={isPaused ? "primary" : "secondary"}
          isLoading={isPending}
        />
      )}
      {isSheetOpen && <PauseSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
