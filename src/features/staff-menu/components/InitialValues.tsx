import { EmptyState, navigateBack } from "@/ui";
import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactNode } from "react";
import { STAFF_MENU_HREF } from "../navigation";

type Props<Values> = {
  /** What the user calls the record: "dish". */
  recordLabel: string;
  /** Returns undefined when the record does not exist. */
  getValues(): Values | undefined;
  children(values: Values): ReactNode;
};

/** Reads a record once, so that its form stays as typed when someone else changes or deletes it. */
export function InitialValues<Values>({
  recordLabel,
  getValues,
  children,
}: Props<Values>): ReactNode {
  const [values] = useState(getValues);
  if (values !== undefined) return children(values);
  return (
    <EmptyState
      icon={SearchX}
      title={`We can't find that ${recordLabel}`}
      message="It may have been deleted."
      action={{ label: "Back to the menu", onPress: () => navigateBack(STAFF_MENU_HREF) }}
    />
  );
}
