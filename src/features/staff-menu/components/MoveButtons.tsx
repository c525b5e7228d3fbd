import { IconButton } from "@/ui";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactNode } from "react";

export type MoveProps = {
  index: number;
  siblingCount: number;
  onMove(fromIndex: number, toIndex: number): void;
};

/** `label` completes the accessible names: "Move <label> up". */
export function MoveButtons({
  label,
  index,
  siblingCount,
  onMove,
}: MoveProps & { label: string }): ReactNode {
  return (
    <>
      <IconButton
        icon={ArrowUp}
        label={`Move ${label} up`}
        size="compact"
        disabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={`Move ${label} down`}
        size="compact"
        disabled={index === siblingCount - 1}
        onPress={() => onMove(index, index + 1)}
      />
    </>
  );
}
