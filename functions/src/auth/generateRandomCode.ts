import { SIGN_IN_CODE_LENGTH } from "@/domain/accounts";
import { randomInt } from "node:crypto";

export function generateRandomCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
}
