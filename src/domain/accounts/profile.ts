import { z } from "zod";
import { allergenListSchema } from "../allergens";
import { instantSchema } from "../fields";
import { roleSchema } from "./roles";

export const profileSchema = z.object({
  id: z.string(),
  role: roleSchema,
  email: z.string().nullable(),
  /** `name` and `phone` are empty until the customer enters them. */
  name: z.string(),
  phone: z.string(),
  allergies: allergenListSchema,
  notificationsEnabled: z.boolean(),
  createdAt: instantSchema,
  deletionRequestedAt: instantSchema.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;
