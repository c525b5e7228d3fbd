import { z } from "zod";
import { emailSchema, roleSchema } from "../accounts";

export const MAX_TEAM_SIZE = 50;

export const TEAM_ROLES = ["staff", "manager"] as const;
export type TeamRole = (typeof TEAM_ROLES)[number];
const teamRoleSchema = roleSchema.extract(TEAM_ROLES);

export const roleGrantSchema = z.object({ email: emailSchema, role: teamRoleSchema });
export type RoleGrant = z.infer<typeof roleGrantSchema>;

export const teamMemberSchema = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  role: teamRoleSchema,
  hasSignedIn: z.boolean(),
});
export type TeamMember = z.infer<typeof teamMemberSchema>;
