import type { CallName } from "@/domain/api";
import type { TeamMember } from "@/domain/settings";
import { useApiMutation } from "@/providers";
import { useSession } from "@/stores";
import { Button, ConfirmationSheet, ErrorNotice, Notice, Sheet, Text } from "@/ui";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { RoleChoices } from "./RoleChoices";

// Managers can change their own role, which the app learns from their profile.
const AFFECTED_CALLS: CallName[] = ["listTeam", "getProfile"];

type Props = { member: TeamMember; isLastManager: boolean; onClose(): void };

export function MemberSheet({ member, isLastManager, onClose }: Props): ReactNode {
  const { email } = member;
  const isCurrentUser = useSession()?.userId === member.id;
  const [role, setRole] = useState(member.role);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const grant = useApiMutation("grantRole", { invalidates: AFFECTED_CALLS });
  const removal = useApiMutation("removeRole", { invalidates: AFFECTED_CALLS });

  if (isConfirmingRemoval) {
    return (
      <ConfirmationSheet
        title={isCurrentUser ? "Leave the team?" : "Remove from the team?"}
        message={`${isCurrentUser ? "You" : member.name || email} will lose staff mode straight away, but can still order as a customer.`}
        confirmLabel="Remove"
        cancelLabel="Keep on the team"
        isLoading={removal.isPending}
        error={removal.error}
        onConfirm={() => removal.mutate({ email }, { onSuccess: onClose })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={member.name || "Team member"} onClose={onClose}>
      <Text color="muted">{email}</Text>
      {isLastManager ? (
        <Notice message="You're the only manager. Make someone else a manager before you step down." />
      ) : (
        <>
          <RoleChoices selectedRole={role} onChange={setRole} />
          {isCurrentUser && role !== "manager" && (
            <Notice tone="warning" message="Only another manager can give you this role back." />
          )}
          <ErrorNotice error={grant.error} />
          <View className="gap-2">
            <Button
              label="Save role"
              isLoading={grant.isPending}
              onPress={() => grant.mutate({ email, role }, { onSuccess: onClose })}
            />
            <Button
              variant="danger"
              label="Remove from team"
              onPress={() => setIsConfirmingRemoval(true)}
            />
          </View>
        </>
      )}
    </Sheet>
  );
}
