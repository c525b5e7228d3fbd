import { useSession } from "@/stores";
import { Icon, Text } from "@/ui";
import { clsx } from "clsx";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Store from "lucide-react-native/icons/store";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useRemainingSetupSteps } from "../hooks/useRemainingSetupSteps";
import { SetupProgress } from "./SetupProgress";

/** Leads a manager to the checklist. Renders nothing for other roles, or once every step is done. */
export function SetupReminder({ className }: { className?: string }): ReactNode {
  const session = useSession();
  const { data: remainingSteps = [] } = useRemainingSetupSteps();
  if (session?.role !== "manager" || remainingSteps.length === 0) return null;

  return (
    <Pressable
      role="button"
      onPress={() => router.navigate("/staff/manage/setup")}
      className={clsx(
        "gap-3 rounded-card border border-brand bg-brand-tint p-4 active:opacity-70",
        className,
      )}
    >
      <View className="flex-row items-center gap-3">
        <Icon icon={Store} size={24} color="brand" />
        <View className="flex-1">
          <Text variant="subheading">Set up your shop</Text>
          <Text variant="small" color="muted">
            A few short steps to your first order.
          </Text>
        </View>
        <Icon icon={ChevronRight} color="brand" />
      </View>
      <SetupProgress remainingCount={remainingSteps.length} />
    </Pressable>
  );
}
