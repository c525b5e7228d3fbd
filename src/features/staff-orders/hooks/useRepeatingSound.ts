import { useServices } from "@/providers";
import type { AlertSound } from "@/services/alertPlayer";
import { useEffect } from "react";

const REPEAT_INTERVALS_MS: Record<AlertSound, number> = {
  newOrder: 4000,
  cancellation: 10_000,
  connectionLost: 15_000,
};

/** Plays `sound` at once and then at its interval, for as long as `isActive` is true. */
export function useRepeatingSound(sound: AlertSound, isActive: boolean): void {
  const { alertPlayer } = useServices();
  useEffect(() => {
    if (!isActive) return;
    function playSound(): void {
      // Playback fails while a phone call holds the audio session. The next repeat tries again.
      alertPlayer.playSound(sound).catch(() => undefined);
    }
    playSound();
    const timer = setInterval(playSound, REPEAT_INTERVALS_MS[sound]);
    return () => clearInterval(timer);
  }, [alertPlayer, sound, isActive]);
}
