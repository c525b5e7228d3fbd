import { Icon, Text, TextButton, useAnnouncement, type Action } from "@/ui";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";

/** Says why the button below it cannot proceed. `action` leads to the fix. */
export function ButtonHint({ message, action }: { message: string; action?: Action }): ReactNode {
  useAnnouncement(message);
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={CircleAlert} size={18} color="warning" />
      <Text variant="small" className="flex-1">
        {message}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}
