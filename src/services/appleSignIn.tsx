import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
  type AppleAuthenticationCredential,
} from "expo-apple-authentication";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import type { ComponentType, ReactNode } from "react";
import { Platform, useColorScheme } from "react-native";

export type AppleCredential = {
  identityToken: string;
  /** Firebase checks that its SHA-256 hash is the nonce in `identityToken`. */
  rawNonce: string;
  authorisationCode: string;
  /** Null when Apple has sent no name. */
  fullName: string | null;
};

export type AppleButtonProps = { onPress(): void };

export type AppleSignIn = {
  isAvailable: boolean;
  SignInButton: ComponentType<AppleButtonProps>;
  /** Shows Apple's prompt. Resolves to null when the user cancels. */
  requestCredential(): Promise<AppleCredential | null>;
};

function SystemSignInButton({ onPress }: AppleButtonProps): ReactNode {
  const { WHITE, BLACK } = AppleAuthenticationButtonStyle;
  const buttonStyle = useColorScheme() === "dark" ? WHITE : BLACK;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={buttonStyle}
      cornerRadius={14}
      style={{ height: 54 }}
      onPress={() => onPress()}
    />
  );
}

async function showApplePrompt(rawNonce: string): Promise<AppleAuthenticationCredential | null> {
  try {
    return await signInAsync({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    });
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_REQUEST_CANCELED") return null;
    throw error;
  }
}

export function createAppleSignIn(): AppleSignIn {
  // Apple sends the name only with the first authorisation, and that sign-in may fail afterwards.
  const namesByAppleUserId = new Map<string, string>();
  return {
    isAvailable: Platform.OS === "ios",
    SignInButton: SystemSignInButton,
    async requestCredential() {
      const rawNonce = randomUUID();
      const response = await showApplePrompt(rawNonce);
      if (!response) return null;

      const { identityToken, authorizationCode: authorisationCode, fullName, user } = response;
      if (!identityToken || !authorisationCode) {
        throw new Error("Apple's response lacks identityToken or authorizationCode");
      }
      const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(" ");
      if (name) namesByAppleUserId.set(user, name);
      return {
        identityToken,
        rawNonce,
        authorisationCode,
        fullName: namesByAppleUserId.get(user) ?? null,
      };
    },
  };
}
