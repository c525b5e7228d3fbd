import type { StoredDeal } from "@/domain/deals";
import { convertToDealInput, type DealInput } from "@/domain/menu-editing";
import { UNSAVED_REVISION } from "@/domain/revisions";
import { addDays, getShopDate } from "@/domain/schedule";
import { useServerClock, useShopQuery } from "@/features/shop";
import { useApiQuery } from "@/providers";
import { QueryContent } from "@/ui";
import { randomUUID } from "expo-crypto";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { InitialValues } from "./components/InitialValues";
import { ManagementScreen } from "./components/ManagementScreen";
import { DealForm } from "./deals/DealForm";
import { NEW_RECORD_ID } from "./navigation";

const DEFAULT_DURATION_DAYS = 30;

function createDefaultDealInput(today: string): DealInput {
  return {
    id: randomUUID(),
    revision: UNSAVED_REVISION,
    title: "",
    code: "",
    type: "percent",
    value: 10,
    minSubtotalPence: 0,
    fulfilment: "any",
    onePerCustomer: false,
    firstDate: today,
    lastDate: addDays(today, DEFAULT_DURATION_DAYS),
  };
}

function findDealInput(
  deals: StoredDeal[],
  dealId: string,
  timezone: string,
): DealInput | undefined {
  const deal = deals.find(({ id }) => id === dealId);
  return deal && convertToDealInput(deal, timezone);
}

export function DealEditorScreen(): ReactNode {
  const { dealId } = useLocalSearchParams<{ dealId: string }>();
  const dealsQuery = useApiQuery("listDeals", {});
  const shopQuery = useShopQuery();
  const clock = useServerClock();
  const isNew = dealId === NEW_RECORD_ID;

  function getInitialInput(deals: StoredDeal[], timezone: string): DealInput | undefined {
    if (isNew) return createDefaultDealInput(getShopDate(clock.getNow(), timezone));
    return findDealInput(deals, dealId, timezone);
  }

  return (
    <ManagementScreen title={isNew ? "New deal" : "Edit deal"} query={shopQuery}>
      {({ settings: { timezone } }) => (
        <QueryContent query={dealsQuery} errorTitle="We couldn't load the deal">
          {(deals) => (
            <InitialValues recordLabel="deal" getValues={() => getInitialInput(deals, timezone)}>
              {(input) => (
                <DealForm
                  initialInput={input}
                  storedInput={findDealInput(deals, input.id, timezone)}
                  isNew={isNew}
                />
              )}
            </InitialValues>
          )}
        </QueryContent>
      )}
    </ManagementScreen>
  );
}
