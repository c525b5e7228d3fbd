import type { Session } from "@/services/authentication";
import { create } from "zustand";

type SessionState = {
  session: Session | null;
  /** False until the stored session has been read, so `session: null` does not yet mean signed out. */
  isRestored: boolean;
};

export const useSessionStore = create<SessionState>(() => ({ session: null, isRestored: false }));

export function useSession(): Session | null {
  return useSessionStore((state) => state.session);
}
