import { z } from "zod";
import { idSchema } from "../fields";

/** A native FCM or APNs token. The character set is strict because APNs takes it in a URL path. */
export const pushDeviceSchema = z.object({
  platform: z.enum(["android", "ios"]),
  token: z.string().regex(/^[\w:-]{1,4096}$/),
});
export type PushDevice = z.infer<typeof pushDeviceSchema>;

/** The data of a push message: the order that a tap opens, and in which mode. */
export const pushTargetSchema = z.object({
  audience: z.enum(["customer", "staff"]),
  orderId: idSchema,
});
export type PushTarget = z.infer<typeof pushTargetSchema>;

/** The app creates these channels, and each FCM message names one. */
export const ANDROID_CHANNELS: Record<PushTarget["audience"], { id: string; name: string }> = {
  customer: { id: "order-updates", name: "Order updates" },
  staff: { id: "staff-orders", name: "Staff alerts" },
};
