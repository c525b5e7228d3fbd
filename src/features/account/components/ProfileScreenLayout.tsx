import type { Profile } from "@/domain/accounts";
import { RoleGuard, useProfileQuery } from "@/features/auth";
import { QueryContent, Screen, StackHeader } from "@/ui";
import type { ReactNode } from "react";

type Props = { title: string; signInMessage: string; children(profile: Profile): ReactNode };

/** A screen under Account that needs the signed-in user's profile. */
export function ProfileScreenLayout({ title, signInMessage, children }: Props): ReactNode {
  const profileQuery = useProfileQuery();
  return (
    <Screen>
      <StackHeader title={title} fallbackHref="/account" />
      <RoleGuard requiredRole="customer" signInMessage={signInMessage}>
        <QueryContent query={profileQuery} errorTitle="We couldn't load your account">
          {children}
        </QueryContent>
      </RoleGuard>
    </Screen>
  );
}
