import { useServices } from "@/providers";
import { reportError } from "@/services/reportError";
import { Button, EmptyState, Screen } from "@/ui";
import { router, type ErrorBoundaryProps } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect, type ReactNode } from "react";
import { ScrollView, View } from "react-native";

/** Replaces a screen or layout that threw while rendering, so it uses none of the layout's providers. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { api } = useServices();
  useEffect(() => void reportError(api, error, "render"), [api, error]);

  function returnToHome(): void {
    // A tab has no stack to dismiss.
    if (router.canDismiss()) router.dismissTo("/");
    else router.navigate("/");
    void retry();
  }

  return (
    <Screen>
      <ScrollView contentContainerClassName="grow justify-center">
        <View className="items-center pb-8">
          <EmptyState
            icon={TriangleAlert}
            title="Something went wrong"
            message="Sorry about that. Your basket and your orders are safe."
          />
          <View className="min-w-56 gap-2">
            <Button label="Try again" onPress={retry} />
            <Button variant="secondary" label="Back to Home" onPress={returnToHome} />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}
