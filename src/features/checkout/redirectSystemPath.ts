import { PAYMENT_RETURN_URL } from "@/domain/checkout";

/**
 * Android delivers `PAYMENT_RETURN_URL` to the router as well as to the payment browser. It is not
 * a route: a running app stays on its screen, and a cold start opens Home and recovers the order.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.startsWith(PAYMENT_RETURN_URL)) return path;
  return initial ? "/" : null;
}
