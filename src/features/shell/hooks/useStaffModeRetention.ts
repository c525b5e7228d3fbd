import { hasRole } from "@/domain/accounts";
import { readStoredValue, writeStoredValue } from "@/lib/storage";
import { useSession } from "@/stores";
import { showToast } from "@/ui";
import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { BackHandler, Platform } from "react-native";
import { z } from "zod";

const STORAGE_KEY = "isInStaffMode";
const BOARD_PATH = "/staff";

/** The order alert sounds only in staff mode, so neither a restart nor Android's Back may leave it. */
export function useStaffModeRetention(): void {
  const session = useSession();
  const isStaff = session !== null && hasRole(session.role, "staff");
  const pathname = usePathname();
  const isInStaffMode = pathname.startsWith(BOARD_PATH);
  const [isRestored, setIsRestored] = useState(false);

  const restoreMode = useEffectEvent((wasInStaffMode: boolean | null) => {
    // A link or notification that started the app has already chosen another path.
    if (wasInStaffMode && pathname === "/") router.navigate(BOARD_PATH);
    setIsRestored(true);
  });
  useEffect(() => {
    if (isStaff) void readStoredValue(STORAGE_KEY, z.boolean()).then((value) => restoreMode(value));
  }, [isStaff]);

  useEffect(() => {
    if (isRestored) void writeStoredValue(STORAGE_KEY, isInStaffMode);
  }, [isRestored, isInStaffMode]);

  useEffect(() => {
    if (Platform.OS !== "android" || !isStaff || pathname !== BOARD_PATH) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      showToast("To leave staff mode, open Settings.");
      return true;
    });
    return () => subscription.remove();
  }, [isStaff, pathname]);
}
