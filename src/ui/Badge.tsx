import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { TONES, type Tone } from "./theme";

type Props = { label: string; tone?: Tone; icon?: LucideIcon };

/** Belongs in a row: a column would stretch it. */
export function Badge({ label, tone = "neutral", icon }: Props): ReactNode {
  const { color, backgroundClass } = TONES[tone];
  return (
    <View
      className={clsx(
        "max-w-full flex-row items-center gap-1 rounded-xl px-2.5 py-1",
        backgroundClass,
      )}
    >
      {icon && <Icon icon={icon} size={13} color={color} />}
      <Text variant="captionStrong" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
