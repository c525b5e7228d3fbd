import type { AppleButtonProps } from "@/services/appleSignIn";
import { Button } from "@/ui";
import Apple from "lucide-react-native/icons/apple";
import type { ReactNode } from "react";

export function FakeAppleButton({ onPress }: AppleButtonProps): ReactNode {
  return <Button variant="secondary" icon={Apple} label="Continue with Apple" onPress={onPress} />;
}
