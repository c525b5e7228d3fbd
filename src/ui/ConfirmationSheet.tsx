import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "./Button";
import { ErrorNotice } from "./Notice";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(): void;
  onClose(): void;
  isLoading?: boolean;
  error?: Error | null;
};

/** Asks before a destructive action. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  isLoading,
  error = null,
}: Props): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{message}</Text>
      <ErrorNotice error={error} />
      <View className="gap-2">
        <Button
          variant="dangerSolid"
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button variant="secondary" label={cancelLabel} onPress={onClose} />
      </View>
    </Sheet>
  );
}
