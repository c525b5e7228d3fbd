import { ADDRESS_LIMIT_MESSAGE } from "@/domain/delivery";
import { LIMITS } from "@/domain/limits";
import { Button, Text } from "@/ui";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";

type Props = { addressCount: number; variant: "primary" | "secondary"; onPress(): void };

export function AddAddressButton({ addressCount, ...props }: Props): ReactNode {
  const isAtLimit = addressCount >= LIMITS.savedAddressCount;
  return (
    <>
      {isAtLimit && (
        <Text variant="small" color="muted" className="text-center">
          {ADDRESS_LIMIT_MESSAGE}
        </Text>
      )}
      <Button icon={Plus} label="Add an address" disabled={isAtLimit} {...props} />
    </>
  );
}
