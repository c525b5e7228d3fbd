import { Logo, Text } from "@/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

export function SignInHeading({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="gap-2 pb-2 pt-4">
      <Logo size={56} />
      <Text role="heading" variant="title" className="mt-3">
        {title}
      </Text>
      <Text color="muted">{children}</Text>
    </View>
  );
}
