export type AlertPlayer = object;

export function createAlertPlayer(): AlertPlayer {
  return {};
}
