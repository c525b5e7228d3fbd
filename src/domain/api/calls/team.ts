import { z } from "zod";
import { roleGrantSchema, teamMemberSchema } from "../../settings";
import { emptySchema, type CallDefinitions } from "../callDefinition";

export const teamCalls = {
  listTeam: { role: "manager", input: emptySchema, output: z.array(teamMemberSchema) },
  /** Adds a team member, or changes the role of an existing one. */
  grantRole: { role: "manager", input: roleGrantSchema, output: emptySchema },
  /** Does nothing for an address that is not on the team. */
  removeRole: {
    role: "manager",
    input: roleGrantSchema.pick({ email: true }),
    output: emptySchema,
  },
} satisfies CallDefinitions;
