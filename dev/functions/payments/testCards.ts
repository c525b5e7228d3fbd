import type { BankResponse } from "./fakePaymentGateway";

type TestCard = {
  label: string;
  description: string;
  lastDigits: string;
  /** `verify` shows the bank's verification step, where the customer chooses the response. */
  bankResponse: BankResponse | "verify";
};

export const TEST_CARD_NAMES = ["success", "decline", "verification", "capture_failure"] as const;
export type TestCardName = (typeof TEST_CARD_NAMES)[number];

export const TEST_CARDS: Record<TestCardName, TestCard> = {
  success: {
    label: "Succeeds",
    description: "The bank approves it",
    lastDigits: "4242",
    bankResponse: "authorise",
  },
  decline: {
    label: "Is declined",
    description: "The bank refuses it",
    lastDigits: "0002",
    bankResponse: "decline",
  },
  verification: {
    label: "Needs verification",
    description: "The bank checks it's you",
    lastDigits: "3220",
    bankResponse: "verify",
  },
  capture_failure: {
    label: "Fails at capture",
    description: "When the shop accepts",
    lastDigits: "0341",
    bankResponse: "authorise_and_refuse_capture",
  },
};
