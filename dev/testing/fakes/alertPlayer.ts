import type { AlertPlayer } from "@/services/alertPlayer";

export function createFakeAlertPlayer(): AlertPlayer {
  return {};
}
