import { createDateTimePickers, type DateTimePickers } from "@/services/dateTimePickers";

export function createDevDateTimePickers(): DateTimePickers {
  return createDateTimePickers();
}
