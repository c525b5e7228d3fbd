export type DateTimePickers = object;

export function createDateTimePickers(): DateTimePickers {
  return {};
}
