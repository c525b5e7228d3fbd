import { useNow } from "@/features/shop";
import { useApiQuery } from "@/providers";
import { EmptyState, QueryContent, ScreenBody } from "@/ui";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import type { ReactNode } from "react";
import { NEW_RECORD_ID, openDealEditor } from "../navigation";
import { DealRow } from "./DealRow";

export function DealList(): ReactNode {
  const dealsQuery = useApiQuery("listDeals", {});
  const now = useNow();
  return (
    <QueryContent query={dealsQuery} errorTitle="We couldn't load the deals">
      {(deals) => (
        <ScreenBody onRefresh={dealsQuery.refetch}>
          {deals.map((deal) => (
            <DealRow key={deal.id} deal={deal} now={now} />
          ))}
          {deals.length === 0 && (
            <EmptyState
              icon={TicketPercent}
              title="No deals yet"
              message="Offer money off or free delivery to customers who order in the app."
              action={{ label: "Add a deal", onPress: () => openDealEditor(NEW_RECORD_ID) }}
            />
          )}
        </ScreenBody>
      )}
    </QueryContent>
  );
}
