import { z } from "zod";
import { addressInputSchema, addressSchema } from "../../delivery";
import { idSchema } from "../../fields";
import { emptySchema, type CallDefinitions } from "../callDefinition";

export const addressCalls = {
  listAddresses: { role: "customer", input: emptySchema, output: z.array(addressSchema) },
  saveAddress: {
    role: "customer",
    input: addressInputSchema.extend({ id: idSchema }),
    output: addressSchema,
  },
  deleteAddress: { role: "customer", input: z.object({ id: idSchema }), output: emptySchema },
} satisfies CallDefinitions;
