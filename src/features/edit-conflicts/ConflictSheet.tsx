import { Button, Card, Sheet, Text } from "@/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

export type EditConflict = {
  recordLabel: string;
  /** What the other edit changed, or null when the record was deleted. */
  remoteChanges: string[] | null;
  onSave(): void;
  onDiscard(): void;
  onClose(): void;
};

export function ConflictSheet({
  recordLabel,
  remoteChanges,
  onSave,
  onDiscard,
  onClose,
}: EditConflict): ReactNode {
  return (
    <Sheet
      title={`This ${recordLabel} ${remoteChanges ? "has changed" : "was deleted"}`}
      onClose={onClose}
    >
      <Text color="muted">
        {remoteChanges
          ? "Someone else saved it while you were editing. You can add your changes to theirs. Where you both changed the same thing, yours is kept."
          : "Someone else deleted it while you were editing. You can put it back, with your changes."}
      </Text>
      {remoteChanges && remoteChanges.length > 0 && (
        <Card className="gap-1">
          <Text variant="smallStrong" color="muted">
            Their changes
          </Text>
          {remoteChanges.map((change) => (
            <Text key={change}>{change}</Text>
          ))}
        </Card>
      )}
      <View className="gap-2">
        <Button label={remoteChanges ? "Save my changes too" : "Put it back"} onPress={onSave} />
        <Button variant="danger" label="Discard my changes" onPress={onDiscard} />
      </View>
    </Sheet>
  );
}
