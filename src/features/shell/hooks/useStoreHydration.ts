import { hydrateStores } from "@/stores";
import { useEffect, useState } from "react";

/** Returns true once every persisted store holds its stored state. */
export function useStoreHydration(): boolean {
  const [isHydrated, setIsHydrated] = useState(false);
  useEffect(() => {
    void hydrateStores().then(() => setIsHydrated(true));
  }, []);
  return isHydrated;
}
