export function useNotificationHandling(): void {}
export function useNotificationPrompt(): () => void {
  return () => undefined;
}
