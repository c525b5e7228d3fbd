import type { PushDevice } from "@/domain/push";
import type { PushPermission } from "@/services/pushNotifications";
import { create } from "zustand";

type PushState = {
  permission: PushPermission;
  /** Null until the permission is granted and the platform has issued a token. */
  device: PushDevice | null;
};

export const usePushStore = create<PushState>(() => ({ permission: "undetermined", device: null }));

export function setPushPermission(permission: PushPermission): void {
  usePushStore.setState({ permission });
}

export function setPushDevice(device: PushDevice): void {
  usePushStore.setState({ device });
}

export function resetPushState(): void {
  usePushStore.setState(usePushStore.getInitialState());
}
