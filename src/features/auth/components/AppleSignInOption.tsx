import { useServices } from "@/providers";
import { Button, ErrorNotice, Text } from "@/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { AppleSignInMutation } from "../hooks/useAppleSignIn";

/** Renders nothing on a device without Sign in with Apple. */
export function AppleSignInOption({ mutation }: { mutation: AppleSignInMutation }): ReactNode {
  const { isAvailable, SignInButton } = useServices().appleSignIn;
  if (!isAvailable) return null;
  return (
    <>
      {mutation.isPending ? (
        <Button
          variant="secondary"
          label="Signing in with Apple"
          isLoading
          onPress={mutation.mutate}
        />
      ) : (
        <SignInButton onPress={mutation.mutate} />
      )}
      <ErrorNotice error={mutation.error} />
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        <Text variant="small" color="muted">
          or use your email
        </Text>
        <View className="h-px flex-1 bg-border" />
      </View>
    </>
  );
}
