import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from "@/domain/accounts";
import { getUserMessage, hasErrorCode } from "@/domain/api";
import { useApiMutation, useServices } from "@/providers";
import { EmptyState, ErrorNotice, ScreenBody, Text, TextButton, useAnnouncement } from "@/ui";
import { useMutation } from "@tanstack/react-query";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useCountdown } from "../hooks/useCountdown";
import { CodeInput } from "./CodeInput";
import { CodeStatus } from "./CodeStatus";
import { SignInHeading } from "./SignInHeading";

export type CodeRequest = { email: string; resendAfterSeconds: number };

type Props = CodeRequest & { onChangeEmail(): void };

function isCodeRefused(error: Error | null): boolean {
  return hasErrorCode(error, "code_incorrect", "code_expired");
}

export function CodeStep({ email, resendAfterSeconds, onChangeEmail }: Props): ReactNode {
  const { api, authentication } = useServices();
  const [code, setCode] = useState("");
  const [verifiedToken, setVerifiedToken] = useState<string | null>(null);
  const countdown = useCountdown(resendAfterSeconds);

  const verification = useMutation({
    async mutationFn(completeCode: string) {
      // A code works once, so the retry of a failed sign-in reuses the token.
      const customToken =
        verifiedToken ?? (await api.call("verifyCode", { email, code: completeCode })).customToken;
      setVerifiedToken(customToken);
      await authentication.signInWithCustomToken(customToken);
    },
    onError(error) {
      if (isCodeRefused(error)) setCode("");
    },
  });
  const resend = useApiMutation("requestCode", {
    onSuccess(output) {
      countdown.restart(output.resendAfterSeconds);
      verification.reset();
      setVerifiedToken(null);
      setCode("");
    },
  });
  const isVerifying = verification.isPending || verification.isSuccess;
  const error = resend.error ?? verification.error;
  const lockoutMessage = hasErrorCode(error, "locked_out") ? getUserMessage(error) : undefined;
  useAnnouncement(lockoutMessage ?? (resend.isSuccess ? "We sent a new code." : undefined));

  function handleCodeChange(nextCode: string): void {
    if (isVerifying || nextCode === code) return;
    setCode(nextCode);
    if (resend.isError) resend.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verification.mutate(nextCode);
    else verification.reset();
  }

  if (lockoutMessage) {
    return (
      <ScreenBody>
        <EmptyState
          icon={LockKeyhole}
          title="Sign-in is locked for now"
          message={lockoutMessage}
          action={{ label: "Back to sign in", onPress: onChangeEmail }}
        />
      </ScreenBody>
    );
  }

  const canRetry = error === verification.error && code.length === SIGN_IN_CODE_LENGTH;
  const retryAction = { label: "Try again", onPress: () => verification.mutate(code) };
  return (
    <ScreenBody>
      <SignInHeading title="Check your email">
        We sent a {resend.isSuccess ? "new" : "six-digit"} code to{" "}
        <Text variant="bodyStrong">{email}</Text>. It works for {SIGN_IN_CODE_LIFETIME_MINUTES}{" "}
        minutes.
      </SignInHeading>
      <CodeInput code={code} hasError={isCodeRefused(error)} onChange={handleCodeChange} />
      <ErrorNotice error={error} action={canRetry ? retryAction : undefined} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-4">
        <CodeStatus
          isVerifying={isVerifying}
          isResending={resend.isPending}
          remainingSeconds={countdown.remainingSeconds}
          onResend={() => resend.mutate({ email })}
        />
        <TextButton label="Change email" color="foreground" onPress={onChangeEmail} />
      </View>
    </ScreenBody>
  );
}
