import { ListCard, ListRow } from "@/ui";
import type { ComponentProps, ReactNode } from "react";

type Props = {
  actions: (ComponentProps<typeof ListRow> & { onPress(): void })[];
  /** Closes the enclosing sheet, which would otherwise cover the screen that an action opens. */
  onClose(): void;
};

export function ActionList({ actions, onClose }: Props): ReactNode {
  return (
    <ListCard>
      {actions.map((action) => (
        <ListRow
          key={action.title}
          {...action}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      ))}
    </ListCard>
  );
}
