import { QueryContent, Screen, StackHeader } from "@/ui";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { STAFF_MENU_HREF } from "../navigation";

type Props<Data> = {
  title: string;
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
};

/** The frame of a screen that is pushed from the Menu tab. */
export function ManagementScreen<Data>({ title, query, children }: Props<Data>): ReactNode {
  return (
    <Screen>
      <StackHeader title={title} fallbackHref={STAFF_MENU_HREF} />
      <QueryContent query={query} errorTitle="We couldn't load this page">
        {children}
      </QueryContent>
    </Screen>
  );
}
