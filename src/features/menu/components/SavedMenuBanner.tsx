import { ConnectivityBanner } from "@/ui";
import type { ReactNode } from "react";
import { useMenuQuery } from "../hooks/useMenu";

/** With no menu to show, the error state explains the outage instead. */
export function SavedMenuBanner(): ReactNode {
  const { data: menu } = useMenuQuery();
  return menu ? <ConnectivityBanner message="Showing your saved menu." /> : null;
}
