import { getUserMessage } from "@/domain/api";
import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { TextButton, type Action } from "./TextButton";
import { TONES, type Tone } from "./theme";
import { useAnnouncement } from "./useAnnouncement";

type Props = {
  /** Bold text that starts the sentence. */
  title?: string;
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
  className?: string;
};

export function Notice({
  title,
  message,
  tone = "neutral",
  icon = Info,
  action,
  className,
}: Props): ReactNode {
  const { color, backgroundClass } = TONES[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      className={clsx(
        "flex-row items-center gap-2.5 rounded-field px-3",
        backgroundClass,
        className,
      )}
    >
      <Icon icon={icon} size={18} color={color} />
      <Text variant="small" color={color} className="flex-1 py-3">
        {title ? <Text variant="smallStrong" color={color}>{`${title} `}</Text> : null}
        {message}
      </Text>
      {action && <TextButton {...action} color={color} />}
    </View>
  );
}

/** Shows and announces a failed action. Renders nothing when `error` is null. */
export function ErrorNotice({
  error,
  action,
}: {
  error: Error | null;
  action?: Action;
}): ReactNode {
  const message = error ? getUserMessage(error) : undefined;
  useAnnouncement(message);
  if (!message) return null;
  return <Notice tone="danger" icon={CircleAlert} message={message} action={action} />;
}
