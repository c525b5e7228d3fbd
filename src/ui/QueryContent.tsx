import type { ReactNode } from "react";
import { ErrorState } from "./EmptyState";
import { CardListSkeleton } from "./Skeleton";

type Props<Data> = {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  errorTitle: string;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
};

/** Renders a query's data. Loaded data stays on screen when a later refresh fails. */
export function QueryContent<Data>({
  query,
  errorTitle,
  skeleton,
  children,
}: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error)
    return <ErrorState title={errorTitle} error={query.error} onRetry={query.refetch} />;
  return skeleton ?? <CardListSkeleton />;
}
