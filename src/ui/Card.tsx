import { clsx } from "clsx";
import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

const CARD_CLASS = "rounded-card border border-border bg-surface";

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <View className={clsx(CARD_CLASS, "p-4", className)} {...props} />;
}

export function Divider(): ReactNode {
  return <View className="h-px bg-border" />;
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className={clsx(CARD_CLASS, "px-4")}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
