import type { DateTimePickers } from "@/services/dateTimePickers";

export function createFakeDateTimePickers(): DateTimePickers {
  return {};
}
