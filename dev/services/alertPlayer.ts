import { createAlertPlayer, type AlertPlayer } from "@/services/alertPlayer";
import { Platform } from "react-native";

export function createDevAlertPlayer(): AlertPlayer {
  const alertPlayer = createAlertPlayer();
  if (Platform.OS !== "web") return alertPlayer;
  return {
    async playSound(sound) {
      // A browser rejects playback until the user has interacted with the page.
      if (navigator.userActivation.hasBeenActive) await alertPlayer.playSound(sound);
    },
  };
}
