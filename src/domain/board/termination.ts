import type { Order, TerminationCause } from "../orders";

const TERMINATION_MESSAGES: Record<TerminationCause, string> = {
  staff_rejection: "The shop rejected it.",
  acceptance_timeout: "Nobody answered it in time.",
  customer_cancellation: "The customer cancelled it.",
  staff_cancellation: "The shop cancelled it.",
  no_show: "The customer didn't turn up.",
  capture_failure: "The card payment failed.",
  superseded: "A newer order replaced it.",
  payment_timeout: "It wasn't paid in time.",
};

/** Tells staff why an order was rejected or cancelled. Empty for any other order. */
export function describeTermination({ terminationCause }: Order): string {
  return terminationCause ? TERMINATION_MESSAGES[terminationCause] : "";
}
