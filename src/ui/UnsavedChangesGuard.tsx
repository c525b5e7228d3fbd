import { useNavigation, type Href } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { ConfirmationSheet } from "./ConfirmationSheet";
import { navigateBack } from "./navigateBack";

type Props = {
  hasChanges: boolean;
  /** Set once the form is saved or its record deleted: the screen then closes without asking. */
  isFinished: boolean;
  fallbackHref?: Href;
};

/** Asks before a form with changes is left, by Back, the iOS swipe or Android's back gesture. */
export function UnsavedChangesGuard({ hasChanges, isFinished, fallbackHref }: Props): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));

  const closeScreen = useEffectEvent(() => navigateBack(fallbackHref));
  useEffect(() => {
    if (isFinished) closeScreen();
  }, [isFinished]);

  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      title="Discard your changes?"
      message="What you've entered here hasn't been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      // `source` defaults to this route, and a parent stack ignores an action from an unknown route.
      onConfirm={() => navigation.dispatch({ source: undefined, ...blockedAction })}
      onClose={() => setBlockedAction(null)}
    />
  );
}
