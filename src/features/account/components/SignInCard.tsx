import { Button, Card, Logo, Text } from "@/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

export function SignInCard(): ReactNode {
  return (
    <Card className="gap-2">
      <Logo />
      <Text role="heading" variant="heading" className="mt-2">
        Sign in to order
      </Text>
      <Text color="muted">
        Track your food, save your addresses and allergies, and reorder in a few taps.
      </Text>
      <Button label="Sign in" className="mt-2" onPress={() => router.navigate("/sign-in")} />
    </Card>
  );
}
