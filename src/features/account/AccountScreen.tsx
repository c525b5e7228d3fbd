import { invalidateCalls } from "@/providers";
import { useSessionStore } from "@/stores";
import {
  CardListSkeleton,
  ConnectivityBanner,
  ListCard,
  ListRow,
  Screen,
  ScreenBody,
  TabHeader,
  Text,
} from "@/ui";
import { useQueryClient } from "@tanstack/react-query";
import Constants from "expo-constants";
import { router } from "expo-router";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import Store from "lucide-react-native/icons/store";
import type { ReactNode } from "react";
import { AccountOverview } from "./components/AccountOverview";
import { SessionActions } from "./components/SessionActions";
import { SignInCard } from "./components/SignInCard";

export function AccountScreen(): ReactNode {
  const { session, isRestored } = useSessionStore();
  const queryClient = useQueryClient();
  return (
    <Screen>
      <TabHeader title="Account" />
      {isRestored ? (
        <ScreenBody onRefresh={() => invalidateCalls(queryClient, ["getProfile"])}>
          <ConnectivityBanner message="Changes need a connection." />
          {session ? <AccountOverview role={session.role} /> : <SignInCard />}
          <ListCard>
            <ListRow
              icon={Store}
              title="Shop information"
              subtitle="Address, hours and phone"
              onPress={() => router.navigate("/shop-information")}
            />
            <ListRow
              icon={LockKeyhole}
              title="Your data"
              subtitle="What we keep, and why"
              onPress={() => router.navigate("/privacy")}
            />
          </ListCard>
          {session && <SessionActions />}
          <Text variant="caption" color="muted" className="text-center">
            Lantern Lane {Constants.expoConfig?.version}
          </Text>
        </ScreenBody>
      ) : (
        <CardListSkeleton />
      )}
    </Screen>
  );
}
