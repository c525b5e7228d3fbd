export { NotificationToggleRow } from "./components/NotificationToggleRow";
export { useNotificationHandling } from "./hooks/useNotificationHandling";
export { useNotificationPrompt } from "./hooks/usePushPermission";
export { usePushUnregistration } from "./hooks/usePushRegistration";
