import type { Role } from "@/domain/accounts";
import { ApiError, type CallOutput, type ParsedCallInput } from "@/domain/api";
import {
  MAX_TEAM_SIZE,
  TEAM_ROLES,
  teamMemberSchema,
  type RoleGrant,
  type TeamMember,
} from "@/domain/settings";
import type { Firestore, Transaction } from "firebase-admin/firestore";
import { ensureProfile, hasOtherManager, requireActiveProfile } from "../accounts/profileStore";
import { findOrCreateUser } from "../auth/findOrCreateUser";
import type { Dependencies } from "../dependencies";
import { readDocuments } from "../documents";
import { syncRoleClaim, writeRole } from "./roleClaims";

type TeamDependencies = Pick<Dependencies, "firestore" | "auth" | "clock">;

function readTeamProfiles(
  firestore: Firestore,
  transaction?: Transaction,
): Promise<Omit<TeamMember, "hasSignedIn">[]> {
  return readDocuments(
    firestore.collection("profiles").where("role", "in", TEAM_ROLES),
    teamMemberSchema.omit({ hasSignedIn: true }),
    transaction,
  );
}

async function changeRole(
  dependencies: TeamDependencies,
  userId: string,
  role: Role,
): Promise<void> {
  const { firestore } = dependencies;
  await firestore.runTransaction(async (transaction) => {
    const team = await readTeamProfiles(firestore, transaction);
    const member = team.find(({ id }) => id === userId);
    if (!member) await requireActiveProfile(firestore, userId, transaction);
    if (!member && team.length >= MAX_TEAM_SIZE) {
      throw new ApiError("limit_exceeded", `A team can have at most ${MAX_TEAM_SIZE} people.`);
    }
    const isManagerDemotion = member?.role === "manager" && role !== "manager";
    if (isManagerDemotion && !(await hasOtherManager(firestore, userId, transaction))) {
      throw new ApiError(
        "last_manager",
        "The shop needs a manager. Make someone else a manager first.",
      );
    }
    writeRole(firestore, transaction, userId, role);
  });
  await syncRoleClaim(dependencies, userId);
}

export async function listTeam({ firestore, auth }: TeamDependencies): Promise<TeamMember[]> {
  const profiles = await readTeamProfiles(firestore);
  const { users } = await auth.getUsers(profiles.map(({ id }) => ({ uid: id })));
  return profiles
    .map((profile) => ({
      ...profile,
      hasSignedIn: users.some(
        ({ uid, metadata }) => uid === profile.id && metadata.lastRefreshTime,
      ),
    }))
    .sort((first, second) => first.email.localeCompare(second.email));
}

/** Creates the account of someone who has never signed in, so their first sign-in has the role. */
export async function grantRole(
  dependencies: TeamDependencies,
  { email, role }: RoleGrant,
): Promise<CallOutput<"grantRole">> {
  const { uid: userId } = await findOrCreateUser(dependencies.auth, email);
  await ensureProfile(dependencies, userId);
  await changeRole(dependencies, userId, role);
  return {};
}

/** Matches the profile's address, which unlike the Auth user's cannot be changed by its owner. */
export async function removeRole(
  dependencies: TeamDependencies,
  { email }: ParsedCallInput<"removeRole">,
): Promise<CallOutput<"removeRole">> {
  const team = await readTeamProfiles(dependencies.firestore);
  for (const { id } of team.filter((member) => member.email === email)) {
    await changeRole(dependencies, id, "customer");
  }
  return {};
}
