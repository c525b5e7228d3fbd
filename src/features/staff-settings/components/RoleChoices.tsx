import { TEAM_ROLES, type TeamRole } from "@/domain/settings";
import { capitaliseFirstLetter } from "@/domain/text";
import { ChoiceRow } from "@/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

const ROLE_DESCRIPTIONS: Record<TeamRole, string> = {
  staff: "Handles orders, pauses ordering and marks dishes sold out",
  manager: "Also gives refunds, sees takings and changes the menu, settings and team",
};

type Props = { selectedRole: TeamRole; onChange(role: TeamRole): void };

export function RoleChoices({ selectedRole, onChange }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label="Role" className="gap-2">
      {TEAM_ROLES.map((teamRole) => (
        <ChoiceRow
          key={teamRole}
          role="radio"
          label={capitaliseFirstLetter(teamRole)}
          description={ROLE_DESCRIPTIONS[teamRole]}
          isChecked={teamRole === selectedRole}
          onPress={() => onChange(teamRole)}
        />
      ))}
    </View>
  );
}
