import type { TeamMember } from "@/domain/settings";
import { useApiQuery } from "@/providers";
import { useSession } from "@/stores";
import {
  Button,
  ConnectivityBanner,
  ListCard,
  ListRow,
  QueryContent,
  Screen,
  ScreenBody,
  Section,
  Skeleton,
  SkeletonBlock,
  StackHeader,
  Text,
} from "@/ui";
import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import { useState, type ReactNode } from "react";
import { MemberSheet } from "./components/MemberSheet";
import { NewMemberSheet } from "./components/NewMemberSheet";
import { SETTINGS_HREF } from "./components/SettingsPage";

function MemberRow({ member, onPress }: { member: TeamMember; onPress(): void }): ReactNode {
  const { id, name, email, hasSignedIn } = member;
  const isCurrentUser = useSession()?.userId === id;
  const details = [
    isCurrentUser && "You",
    name !== "" && email,
    !hasSignedIn && "Hasn't signed in yet",
  ];
  return (
    <ListRow
      icon={CircleUserRound}
      title={name || email}
      subtitle={details.filter(Boolean).join(" · ")}
      subtitleColor={hasSignedIn ? "muted" : "warning"}
      onPress={onPress}
    />
  );
}

function TeamList({
  team,
  onRefresh,
}: {
  team: TeamMember[];
  onRefresh(): Promise<unknown>;
}): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  const [selectedMember, setSelectedMember] = useState<TeamMember | null>(null);
  const managers = team.filter(({ role }) => role === "manager");
  const staff = team.filter(({ role }) => role === "staff");
  const renderRow = (member: TeamMember): ReactNode => (
    <MemberRow key={member.id} member={member} onPress={() => setSelectedMember(member)} />
  );

  return (
    <>
      <ScreenBody
        onRefresh={onRefresh}
        footer={<Button label="Add someone" onPress={() => setIsAdding(true)} />}
      >
        <ConnectivityBanner message="You can make changes once you're connected." />
        <Section title="Managers">
          <ListCard>{managers.map(renderRow)}</ListCard>
        </Section>
        <Section title="Staff">
          {staff.length > 0 ? (
            <ListCard>{staff.map(renderRow)}</ListCard>
          ) : (
            <Text color="muted">No staff yet. Add the people who take orders at your counter.</Text>
          )}
        </Section>
      </ScreenBody>
      {isAdding && <NewMemberSheet team={team} onClose={() => setIsAdding(false)} />}
      {selectedMember && (
        <MemberSheet
          member={selectedMember}
          isLastManager={managers.every(({ id }) => id === selectedMember.id)}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </>
  );
}

function TeamSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-2 px-4 pt-1">
      <SkeletonBlock className="h-6 w-24" />
      <SkeletonBlock className="h-16" />
      <SkeletonBlock className="mt-2 h-6 w-14" />
      <SkeletonBlock className="h-32" />
    </Skeleton>
  );
}

export function TeamScreen(): ReactNode {
  const teamQuery = useApiQuery("listTeam", {});
  return (
    <Screen>
      <StackHeader title="Team" fallbackHref={SETTINGS_HREF} />
      <QueryContent
        query={teamQuery}
        errorTitle="We couldn't load your team"
        skeleton={<TeamSkeleton />}
      >
        {(team) => <TeamList team={team} onRefresh={teamQuery.refetch} />}
      </QueryContent>
    </Screen>
  );
}
