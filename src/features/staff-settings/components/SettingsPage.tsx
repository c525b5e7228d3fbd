import type { CallOutput } from "@/domain/api";
import { useShopQuery } from "@/features/shop";
import { QueryContent, Screen, StackHeader } from "@/ui";
import type { ReactNode } from "react";

export const SETTINGS_HREF = "/staff/settings";

type Props = { title: string; children(shop: CallOutput<"getSettings">): ReactNode };

/** The frame of a settings section. Renders `children` once the settings have loaded. */
export function SettingsPage({ title, children }: Props): ReactNode {
  const shopQuery = useShopQuery();
  return (
    <Screen>
      <StackHeader title={title} fallbackHref={SETTINGS_HREF} />
      <QueryContent query={shopQuery} errorTitle="We couldn't load your settings">
        {children}
      </QueryContent>
    </Screen>
  );
}
