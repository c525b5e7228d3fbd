import { EmptyState, Screen, ScreenBody } from "@/ui";
import { router } from "expo-router";
import Signpost from "lucide-react-native/icons/signpost";
import type { ReactNode } from "react";

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          icon={Signpost}
          title="We can't find that page"
          message="The link may be old or mistyped."
          action={{ label: "Back to Home", onPress: () => router.dismissTo("/") }}
        />
      </ScreenBody>
    </Screen>
  );
}
