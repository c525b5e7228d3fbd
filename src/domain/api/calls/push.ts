import { pushDeviceSchema } from "../../push";
import { emptySchema, type CallDefinitions } from "../callDefinition";

export const pushCalls = {
  registerPushToken: { role: "customer", input: pushDeviceSchema, output: emptySchema },
  /** Public, so that a device which signed out offline can call it later. Only it knows the token. */
  unregisterPushToken: {
    role: "public",
    input: pushDeviceSchema.pick({ token: true }),
    output: emptySchema,
  },
} satisfies CallDefinitions;
