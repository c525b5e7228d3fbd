export function usePendingOrderRecovery(): void {}
