import { ListRow, Toggle } from "@/ui";
import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

type Props = ComponentProps<typeof ListRow> & { toggle: ComponentProps<typeof Toggle> };

/** A pressable row beside a switch. They are siblings, because controls cannot be nested. */
export function ToggleListRow({ toggle, ...rowProps }: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <ListRow {...rowProps} />
      </View>
      <View className="h-8 w-px bg-border" />
      <Toggle {...toggle} />
    </View>
  );
}
