import { ConnectivityBanner } from "@/ui";
import type { ReactNode } from "react";

export function OfflineEditBanner({ className }: { className?: string }): ReactNode {
  return <ConnectivityBanner message="Changes need a connection." className={className} />;
}
