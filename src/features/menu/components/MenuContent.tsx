import { EmptyState, QueryContent } from "@/ui";
import ChefHat from "lucide-react-native/icons/chef-hat";
import type { ReactNode } from "react";
import { useMenuQuery, type Menu } from "../hooks/useMenu";
import { MenuSkeleton } from "./MenuSkeleton";

/** Renders `children` once there is a menu, and otherwise its loading, error or empty state. */
export function MenuContent({ children }: { children(menu: Menu): ReactNode }): ReactNode {
  const menuQuery = useMenuQuery();
  if (menuQuery.data?.categories.length === 0) {
    return (
      <EmptyState
        icon={ChefHat}
        title="Menu coming soon"
        message="We're still warming up the woks."
        action={{ label: "Check again", onPress: menuQuery.refetch }}
      />
    );
  }
  return (
    <QueryContent
      query={menuQuery}
      errorTitle="We couldn't load the menu"
      skeleton={<MenuSkeleton />}
    >
      {children}
    </QueryContent>
  );
}
