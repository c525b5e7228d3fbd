import type { Profile } from "@/domain/accounts";
import type { Order } from "@/domain/orders";
import pTimeout from "p-timeout";
import { readTeamProfiles } from "../accounts/profileStore";
import type { Dependencies } from "../dependencies";
import { logError } from "../logging";
import type { PushMessage } from "../push/pushSender";
import { readSettings } from "../settings/settingsStore";
import { readCustomerProfile } from "./customerProfile";
import {
  createCustomerText,
  createStaffText,
  isAcceptance,
  type ChangeContext,
} from "./orderMessages";
import { sendReceipt } from "./receiptDelivery";

const NOTIFICATION_TIMEOUT_MS = 3000;

async function pushIfEnabled(
  { pushSender }: Dependencies,
  profile: Profile | null,
  message: PushMessage,
): Promise<void> {
  if (profile?.notificationsEnabled) await pushSender.send(profile.id, message);
}

async function pushToCustomer(dependencies: Dependencies, change: ChangeContext): Promise<void> {
  const text = createCustomerText(change);
  if (!text) return;
  const message: PushMessage = {
    ...text,
    target: { audience: "customer", orderId: change.order.id },
  };
  const profile = await readCustomerProfile(dependencies.firestore, change.order);
  await pushIfEnabled(dependencies, profile, message);
}

/** Reads the roles for each message, so that a removed staff member gets no more. */
async function pushToStaff(dependencies: Dependencies, change: ChangeContext): Promise<void> {
  const text = createStaffText(change);
  if (!text) return;
  const message: PushMessage = { ...text, target: { audience: "staff", orderId: change.order.id } };
  const profiles = await readTeamProfiles(dependencies.firestore);
  await Promise.all(profiles.map((profile) => pushIfEnabled(dependencies, profile, message)));
}

/**
 * Sends the push messages and the receipt for a committed change. It never rejects. Callers await
 * it, because an instance loses its CPU after responding, so it stops waiting after a timeout.
 */
export async function notifyOrderChange(
  dependencies: Dependencies,
  previousOrder: Order | null,
  order: Order,
): Promise<void> {
  if (order.placedAt === null) return;

  function logFailure(error: unknown): void {
    logError(`Notification failed: orderId=${order.id}, status=${order.status}`, error);
  }

  async function sendNotifications(): Promise<void> {
    const settings = await readSettings(dependencies.firestore);
    const change = { previousOrder, order, settings, now: dependencies.clock.getNow() };
    await Promise.all([
      pushToCustomer(dependencies, change).catch(logFailure),
      pushToStaff(dependencies, change).catch(logFailure),
      isAcceptance(change) && sendReceipt(dependencies, change).catch(logFailure),
    ]);
  }

  await pTimeout(sendNotifications(), { milliseconds: NOTIFICATION_TIMEOUT_MS }).catch(logFailure);
}
