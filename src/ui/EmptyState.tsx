import { getUserMessage } from "@/domain/api";
import type { LucideIcon } from "lucide-react-native";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";
import type { Action } from "./TextButton";

type Props = { icon: LucideIcon; title: string; message: string; action?: Action };

export function EmptyState({ icon, title, message, action }: Props): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-8">
      <View className="mb-3 h-24 w-24 items-center justify-center rounded-full bg-brand-tint">
        <Icon icon={icon} size={44} color="brand" />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="max-w-72 text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-3 min-w-44" />}
    </View>
  );
}

type ErrorStateProps = { title: string; error: unknown; onRetry(): void };

/** Replaces content that failed to load. */
export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      icon={CloudAlert}
      title={title}
      message={getUserMessage(error)}
      action={{ label: "Try again", onPress: onRetry }}
    />
  );
}
