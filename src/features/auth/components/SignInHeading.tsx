import { Logo, Text } from "@/ui";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

/** In a shorter window the logo would push the field behind the footer or the keyboard. */
const MIN_WINDOW_HEIGHT_FOR_LOGO = 700;

export function SignInHeading({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const { height: windowHeight } = useWindowDimensions();
  return (
    <View className="gap-2 pb-2 pt-4">
      {windowHeight >= MIN_WINDOW_HEIGHT_FOR_LOGO && <Logo size={56} />}
      <Text role="heading" variant="title" className="mt-3">
        {title}
      </Text>
      <Text color="muted">{children}</Text>
    </View>
  );
}
