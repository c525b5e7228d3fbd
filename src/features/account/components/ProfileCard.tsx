import { formatPhoneNumber, type Profile } from "@/domain/accounts";
import { Card, Icon, Text } from "@/ui";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

function Avatar({ name }: { name: string }): ReactNode {
  const [initial] = name.toUpperCase();
  return (
    <View aria-hidden className="h-14 w-14 items-center justify-center rounded-full bg-brand-solid">
      {initial ? (
        <Text variant="heading" color="on-brand" allowFontScaling={false}>
          {initial}
        </Text>
      ) : (
        <Icon icon={UserRound} size={26} color="on-brand" />
      )}
    </View>
  );
}

export function ProfileCard({ profile: { name, email, phone } }: { profile: Profile }): ReactNode {
  const contactDetails = [email, formatPhoneNumber(phone)].filter(Boolean);
  return (
    <Pressable
      role="button"
      accessibilityHint="Edits your details"
      onPress={() => router.navigate("/profile")}
      className="active:opacity-60"
    >
      <Card className="flex-row items-center gap-3">
        <Avatar name={name} />
        <View className="flex-1">
          <Text variant="subheading" numberOfLines={2}>
            {name || "Add your name"}
          </Text>
          {contactDetails.map((detail) => (
            <Text key={detail} variant="small" color="muted" numberOfLines={1}>
              {detail}
            </Text>
          ))}
        </View>
        <Icon icon={ChevronRight} size={18} color="muted" />
      </Card>
    </Pressable>
  );
}
