import { Button } from "@/ui";
import Phone from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";
import { dialPhoneNumber } from "../dialPhoneNumber";
import { useShopSettings } from "../hooks/useShop";

/** Renders nothing while the shop has no phone number. */
export function CallShopButton({ className }: { className?: string }): ReactNode {
  const { phone } = useShopSettings();
  if (phone === "") return null;
  return (
    <Button
      variant="secondary"
      icon={Phone}
      label="Call shop"
      className={className}
      onPress={() => dialPhoneNumber(phone)}
    />
  );
}
