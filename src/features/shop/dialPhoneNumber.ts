import { formatPhoneNumber } from "@/domain/accounts";
import { showToast } from "@/ui";
import { openURL } from "expo-linking";

/** Opens the dialler. A tablet has none, so the number is shown instead. */
export function dialPhoneNumber(e164Number: string): void {
  openURL(`tel:${e164Number}`).catch(() =>
    showToast(`This device can't make calls. The number is ${formatPhoneNumber(e164Number)}.`),
  );
}
