import { createValidatedStorage, subscribeToSignOut } from "@/stores";
import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";

const selectionSchema = z.object({ addressId: z.string().nullable() });
type Selection = z.infer<typeof selectionSchema>;

export const useSelectedAddressStore = create<Selection>()(
  persist((): Selection => ({ addressId: null }), {
    name: "selectedAddress",
    storage: createValidatedStorage(selectionSchema),
  }),
);

export function setSelectedAddressId(addressId: string | null): void {
  useSelectedAddressStore.setState({ addressId });
}

subscribeToSignOut(() => setSelectedAddressId(null));
