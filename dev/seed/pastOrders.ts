import type { ShopSettings } from "@/domain/settings";
import type { Firestore } from "firebase-admin/firestore";

export async function seedPastOrders(
  firestore: Firestore,
  options: { settings: ShopSettings; now: Date; customerUserId: string },
): Promise<void> {}
