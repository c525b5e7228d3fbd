import type { AlertPlayer, AlertSound } from "@/services/alertPlayer";

export type FakeAlertPlayer = AlertPlayer & { playedSounds: AlertSound[] };

export function createFakeAlertPlayer(): FakeAlertPlayer {
  const playedSounds: AlertSound[] = [];
  return { playedSounds, playSound: async (sound) => void playedSounds.push(sound) };
}
