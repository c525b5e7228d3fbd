import { z } from "zod";
import { createPersistedStore } from "./createPersistedStore";

export const useSelectedAddressStore = createPersistedStore(
  "selectedAddress",
  z.object({ addressId: z.string().nullable() }),
  { addressId: null },
);

export function setSelectedAddressId(addressId: string | null): void {
  useSelectedAddressStore.setState({ addressId });
}
