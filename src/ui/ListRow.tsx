import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import type { ColorToken } from "./theme";

const ROW_CLASS = "min-h-14 flex-row items-center gap-3 py-3";

type Props = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  color?: ColorToken;
  subtitleColor?: ColorToken;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?(): void;
};

export function ListRow({
  title,
  subtitle,
  icon,
  color = "foreground",
  subtitleColor = "muted",
  trailing,
  onPress,
}: Props): ReactNode {
  const content = (
    <>
      {icon && <Icon icon={icon} size={22} color={color} />}
      <View className="flex-1">
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon icon={ChevronRight} size={18} color="muted" />)}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(ROW_CLASS, "active:opacity-60")}
    >
      {content}
    </Pressable>
  );
}
