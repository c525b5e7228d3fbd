import { apiContract, hasErrorCode } from "@/domain/api";
import { useApiMutation } from "@/providers";
import {
  Button,
  ConnectivityBanner,
  ErrorNotice,
  FormTextField,
  ScreenBody,
  TextButton,
} from "@/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import type { CodeRequest } from "./CodeStep";
import { SignInHeading } from "./SignInHeading";

type Props = {
  initialEmail: string;
  onCodeRequested(codeRequest: CodeRequest): void;
  /** Other ways to sign in. */
  children: ReactNode;
};

export function EmailStep({ initialEmail, onCodeRequested, children }: Props): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(apiContract.requestCode.input),
    defaultValues: { email: initialEmail },
  });
  const {
    mutate: requestCode,
    isPending,
    error,
  } = useApiMutation("requestCode", {
    onSuccess: ({ resendAfterSeconds }, { email }) =>
      onCodeRequested({ email, resendAfterSeconds }),
  });
  const submitEmail = handleSubmit((input) => {
    if (!isPending) requestCode(input);
  });
  // A rate limit means that a code was sent recently, and it may still be valid.
  const enterCodeAction = {
    label: "Enter code",
    onPress: handleSubmit(({ email }) => onCodeRequested({ email, resendAfterSeconds: 0 })),
  };

  return (
    <ScreenBody
      footer={
        <>
          <ErrorNotice
            error={error}
            action={hasErrorCode(error, "rate_limited") ? enterCodeAction : undefined}
          />
          <Button label="Email me a code" isLoading={isPending} onPress={submitEmail} />
        </>
      }
    >
      <ConnectivityBanner message="Signing in needs a connection." />
      <SignInHeading title="Sign in">
        There&apos;s no password to remember. New here? Signing in creates your account.
      </SignInHeading>
      {children}
      <FormTextField
        control={control}
        name="email"
        label="Email address"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submitEmail()}
      />
      <TextButton
        label="How we use your data"
        color="muted"
        onPress={() => router.navigate("/privacy")}
      />
    </ScreenBody>
  );
}
