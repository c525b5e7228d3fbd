export function OrderMonitor(): null {
  return null;
}
