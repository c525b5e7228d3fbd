import { useShopQuery } from "@/features/shop";
import { useSession } from "@/stores";
import {
  ConnectivityBanner,
  ListCard,
  ListRow,
  QueryContent,
  Screen,
  ScreenBody,
  Section,
  Skeleton,
  SkeletonBlock,
  TabHeader,
  Text,
} from "@/ui";
import { router } from "expo-router";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import type { ReactNode } from "react";
import { ManagerSections } from "./components/ManagerSections";
import { OrderingStatusCard } from "./components/OrderingStatusCard";
import { SetupReminder } from "./components/SetupReminder";

function SettingsSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-4">
      <SkeletonBlock className="h-20" />
      <SkeletonBlock className="h-72" />
    </Skeleton>
  );
}

export function SettingsScreen(): ReactNode {
  const session = useSession();
  const shopQuery = useShopQuery();
  const isManager = session?.role === "manager";

  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenBody onRefresh={shopQuery.refetch}>
        <QueryContent
          query={shopQuery}
          errorTitle="We couldn't load your settings"
          skeleton={<SettingsSkeleton />}
        >
          {(shop) => (
            <>
              <ConnectivityBanner message="These settings may be out of date." />
              <SetupReminder />
              <OrderingStatusCard settings={shop.settings} />
              {isManager ? (
                <ManagerSections shop={shop} />
              ) : (
                <Text variant="small" color="muted">
                  A manager can change the hours, delivery and team.
                </Text>
              )}
            </>
          )}
        </QueryContent>
        <Section title="You">
          <ListCard>
            <ListRow
              icon={CircleUserRound}
              title={isManager ? "Signed in as a manager" : "Signed in as staff"}
              subtitle={session?.email ?? undefined}
            />
            <ListRow
              icon={ArrowLeftRight}
              title="Back to the customer app"
              subtitle="The order alert won't sound there"
              onPress={() => router.dismissTo("/")}
            />
          </ListCard>
        </Section>
      </ScreenBody>
    </Screen>
  );
}
