import { z } from "zod";

/** In ascending order of privilege. */
const ROLES = ["customer", "staff", "manager"] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export function hasRole(role: Role, requiredRole: Role): boolean {
  return ROLES.indexOf(role) >= ROLES.indexOf(requiredRole);
}

/** An account without a `role` claim is a customer. */
export function getRoleFromClaims(claims: Record<string, unknown> | undefined): Role {
  return roleSchema.catch("customer").parse(claims?.role);
}
