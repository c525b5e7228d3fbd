import { hasRole, type Role } from "@/domain/accounts";
import { formatAllergens, type Allergen } from "@/domain/allergens";
import { capitaliseFirstLetter } from "@/domain/text";
import { useProfileQuery } from "@/features/auth";
import { NotificationToggleRow } from "@/features/notifications";
import { ErrorNotice, ListCard, ListRow, Notice, Skeleton, SkeletonBlock } from "@/ui";
import { router, useIsFocused } from "expo-router";
import ChefHat from "lucide-react-native/icons/chef-hat";
import MapPin from "lucide-react-native/icons/map-pin";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { useEffect, type ReactNode } from "react";
import { ProfileCard } from "./ProfileCard";

function describeAllergies(allergies: Allergen[] = []): string {
  return capitaliseFirstLetter(formatAllergens(allergies)) || "Tell us once, for every order";
}

function ProfileSummary(): ReactNode {
  const { data: profile, error, refetch } = useProfileQuery();
  if (profile?.deletionRequestedAt) {
    return (
      <Notice
        tone="warning"
        message="We didn't finish deleting your account."
        action={{ label: "Finish deleting", onPress: () => router.navigate("/delete-account") }}
      />
    );
  }
  if (profile) return <ProfileCard profile={profile} />;
  if (error) return <ErrorNotice error={error} action={{ label: "Try again", onPress: refetch }} />;
  return (
    <Skeleton>
      <SkeletonBlock className="h-24" />
    </Skeleton>
  );
}

export function AccountOverview({ role }: { role: Role }): ReactNode {
  const { data: profile, refetch } = useProfileQuery();
  const isFocused = useIsFocused();

  // A new member of staff looks here for Staff mode, so each visit checks for a changed role.
  useEffect(() => {
    if (isFocused) void refetch({ cancelRefetch: false });
  }, [isFocused, refetch]);

  return (
    <>
      <ProfileSummary />
      {hasRole(role, "staff") && (
        <ListCard>
          <ListRow
            icon={ChefHat}
            title="Staff mode"
            subtitle={
              role === "manager"
                ? "Orders, menu, takings and settings"
                : "Take orders and mark dishes sold out"
            }
            onPress={() => router.navigate("/staff")}
          />
        </ListCard>
      )}
      <ListCard>
        <ListRow
          icon={MapPin}
          title="Addresses"
          subtitle="Where we deliver to you"
          onPress={() => router.navigate("/addresses")}
        />
        <ListRow
          icon={ShieldAlert}
          title="Allergies"
          subtitle={describeAllergies(profile?.allergies)}
          onPress={() => router.navigate("/allergies")}
        />
        <NotificationToggleRow />
      </ListCard>
    </>
  );
}
