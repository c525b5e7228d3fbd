import { z } from "zod";

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const signInCodeSchema = z.string().regex(/^\d{6}$/, "Enter the six digits.");

/** Returns the code in typed or pasted `text`, such as "481 902" or "Your code is 481902". */
function extractSignInCode(text: string): string {
  const embeddedCode = /\b\d{6}\b/.exec(text)?.[0];
  return embeddedCode ?? text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
}

/** Returns the code field's value after an edit. A pasted code replaces the digits typed before it. */
export function applyCodeEdit(previousCode: string, editedText: string): string {
  const isAppended = editedText.startsWith(previousCode);
  const appendedCode = isAppended ? extractSignInCode(editedText.slice(previousCode.length)) : "";
  return appendedCode.length === SIGN_IN_CODE_LENGTH ? appendedCode : extractSignInCode(editedText);
}
