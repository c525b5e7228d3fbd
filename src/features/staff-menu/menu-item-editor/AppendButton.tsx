import { Button, Text } from "@/ui";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";

type Props = { label: string; count: number; maxCount: number; onPress(): void };

/** Adds an entry to a list of `count` entries, until that reaches `maxCount`. */
export function AppendButton({ count, maxCount, ...buttonProps }: Props): ReactNode {
  const isFull = count >= maxCount;
  return (
    <>
      <Button variant="secondary" size="compact" icon={Plus} disabled={isFull} {...buttonProps} />
      {isFull && (
        <Text variant="small" color="muted" className="text-center">
          {`You've reached the limit of ${maxCount}.`}
        </Text>
      )}
    </>
  );
}
