import type { Profile } from "@/domain/accounts";
import { ApiError, type CallOutput, type ParsedCallInput } from "@/domain/api";
import {
  MAX_TEAM_SIZE,
  teamMemberSchema,
  type RoleGrant,
  type TeamMember,
} from "@/domain/settings";
import {
  ensureProfile,
  getProfileReference,
  isLastManager,
  readTeamProfiles,
  requireActiveProfile,
} from "../accounts/profileStore";
import { findOrCreateUser } from "../auth/authUsers";
import type { Dependencies } from "../dependencies";
import { syncRoleClaims, writeRole } from "./roleClaims";

type TeamDependencies = Pick<Dependencies, "firestore" | "auth" | "clock">;

function requireAnotherManager(team: Profile[], userId: string): void {
  if (isLastManager(team, userId)) {
    throw new ApiError(
      "last_manager",
      "The shop needs a manager. Make someone else a manager first.",
    );
  }
}

export async function listTeam({ firestore, auth }: TeamDependencies): Promise<TeamMember[]> {
  const profiles = await readTeamProfiles(firestore);
  const { users } = await auth.getUsers(profiles.map(({ id }) => ({ uid: id })));
  return profiles
    .map((profile) =>
      teamMemberSchema.parse({
        ...profile,
        hasSignedIn: users.some(
          ({ uid, metadata }) => uid === profile.id && metadata.lastRefreshTime,
        ),
      }),
    )
    .sort((first, second) => first.email.localeCompare(second.email));
}

/** Creates the account of someone who has never signed in, so their first sign-in has the role. */
export async function grantRole(
  dependencies: TeamDependencies,
  { email, role }: RoleGrant,
): Promise<CallOutput<"grantRole">> {
  const { firestore, auth } = dependencies;
  const { uid: userId } = await findOrCreateUser(auth, email);
  await ensureProfile(dependencies, userId);
  await firestore.runTransaction(async (transaction) => {
    const team = await readTeamProfiles(firestore, transaction);
    if (!team.some(({ id }) => id === userId)) {
      await requireActiveProfile(firestore, userId, transaction);
      if (team.length >= MAX_TEAM_SIZE) {
        throw new ApiError("limit_exceeded", `A team can have at most ${MAX_TEAM_SIZE} people.`);
      }
    }
    if (role !== "manager") requireAnotherManager(team, userId);
    // The team is listed by the profile's address, which is null or stale if the Auth user's changed.
    transaction.update(getProfileReference(firestore, userId), { email });
    writeRole(firestore, transaction, userId, role);
  });
  await syncRoleClaims(dependencies);
  return {};
}

/** Matches the profile's address, which unlike the Auth user's cannot be changed by its owner. */
export async function removeRole(
  dependencies: TeamDependencies,
  { email }: ParsedCallInput<"removeRole">,
): Promise<CallOutput<"removeRole">> {
  const { firestore } = dependencies;
  await firestore.runTransaction(async (transaction) => {
    const team = await readTeamProfiles(firestore, transaction);
    const removedMembers = team.filter((member) => member.email === email);
    const remainingMembers = team.filter((member) => member.email !== email);
    for (const member of removedMembers) {
      requireAnotherManager([member, ...remainingMembers], member.id);
      writeRole(firestore, transaction, member.id, "customer");
    }
  });
  // Also runs when no member matches: an earlier attempt may have changed only the profile.
  await syncRoleClaims(dependencies);
  return {};
}
