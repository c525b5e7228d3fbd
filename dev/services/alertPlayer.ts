import { createAlertPlayer, SOUND_SOURCES, type AlertPlayer } from "@/services/alertPlayer";
import { preload } from "expo-audio";
import { Platform } from "react-native";

export function createDevAlertPlayer(): AlertPlayer {
  const alertPlayer = createAlertPlayer();
  if (Platform.OS !== "web") return alertPlayer;

  // The preview fetches its assets from Metro, and the connection warning plays while offline.
  for (const source of Object.values(SOUND_SOURCES)) void preload(source);
  return {
    async playSound(sound) {
      // A browser rejects playback until the user has interacted with the page.
      if (navigator.userActivation.hasBeenActive) await alertPlayer.playSound(sound);
    },
  };
}
