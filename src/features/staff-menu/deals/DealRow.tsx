import { findDealValidityError, type StoredDeal } from "@/domain/deals";
import { convertToDealInput } from "@/domain/menu-editing";
import { formatPenceCompact } from "@/domain/money";
import { useShopSettings } from "@/features/shop";
import { Badge, Card, Text, Toggle, type Tone } from "@/ui";
import Tag from "lucide-react-native/icons/tag";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useToggleMutation } from "../hooks/useToggleMutation";
import { openDealEditor } from "../navigation";
import { DEAL_CALL_NAMES } from "./dealCalls";
import { formatDealDate, formatDealSaving } from "./dealChanges";

function describeDealTerms(deal: StoredDeal): string {
  const terms = [
    formatDealSaving(deal),
    deal.minSubtotalPence > 0 && `${formatPenceCompact(deal.minSubtotalPence)} minimum`,
    deal.type !== "freeDelivery" && deal.fulfilment !== "any" && `${deal.fulfilment} only`,
    deal.onePerCustomer && "once each",
  ];
  return terms.filter(Boolean).join(" · ");
}

function getDealStatus(
  deal: StoredDeal,
  now: Date,
  timezone: string,
): { label: string; tone: Tone } {
  const { firstDate, lastDate } = convertToDealInput(deal, timezone);
  switch (findDealValidityError(deal, now)?.errorCode) {
    case "inactive":
      return { label: "Switched off", tone: "neutral" };
    case "not_started":
      return { label: `Starts ${formatDealDate(firstDate)}`, tone: "info" };
    case "expired":
      return { label: `Ended ${formatDealDate(lastDate)}`, tone: "warning" };
    default:
      return { label: `Until ${formatDealDate(lastDate)}`, tone: "success" };
  }
}

export function DealRow({ deal, now }: { deal: StoredDeal; now: Date }): ReactNode {
  const { timezone } = useShopSettings();
  const { mutate, isPending, variables } = useToggleMutation("setDealActive", {
    targetId: deal.id,
    targetName: deal.title,
    invalidates: DEAL_CALL_NAMES,
  });
  const isActive = isPending ? variables.active : deal.active;

  return (
    <Card className="flex-row items-center gap-3">
      <Pressable
        role="button"
        onPress={() => openDealEditor(deal.id)}
        className="flex-1 active:opacity-60"
      >
        <Text variant="subheading">{deal.title}</Text>
        <Text variant="small" color="muted">
          {describeDealTerms(deal)}
        </Text>
        <View className="mt-2 flex-row flex-wrap gap-1.5">
          <Badge {...getDealStatus({ ...deal, active: isActive }, now, timezone)} />
          <Badge icon={deal.code === null ? undefined : Tag} label={deal.code ?? "Automatic"} />
        </View>
      </Pressable>
      <Toggle
        label={`Offer ${deal.title}`}
        isOn={isActive}
        onChange={(active) => mutate({ id: deal.id, active })}
      />
    </Card>
  );
}
