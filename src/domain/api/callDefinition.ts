import { z } from "zod";
import type { Role } from "../accounts";

export type CallDefinition = {
  /** The lowest role that may call. A public call needs no sign-in. */
  role: Role | "public";
  input: z.ZodType;
  /** Gives the output its type. It is parsed only when the app restores it from storage. */
  output: z.ZodType;
};

export type CallDefinitions = Record<string, CallDefinition>;

export const emptySchema = z.object({});
