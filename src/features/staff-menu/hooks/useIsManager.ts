import { useSession } from "@/stores";

export function useIsManager(): boolean {
  return useSession()?.role === "manager";
}
