import { useSession } from "@/stores";
import { navigateBack, Screen, StackHeader } from "@/ui";
import { router, useLocalSearchParams, type Href } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState, type ReactNode } from "react";
import { AppleSignInOption } from "./components/AppleSignInOption";
import { CodeStep, type CodeRequest } from "./components/CodeStep";
import { EmailStep } from "./components/EmailStep";
import { useAppleSignIn } from "./hooks/useAppleSignIn";

/** Any link can set `next`, so it is followed only when it is a path within the app. */
const APP_PATH_PATTERN = /^(\/[\w-]+)+$/;

export function SignInScreen(): ReactNode {
  const { next = "" } = useLocalSearchParams<{ next?: string }>();
  const [step, setStep] = useState<"email" | "code">("email");
  const [codeRequest, setCodeRequest] = useState<CodeRequest>({ email: "", resendAfterSeconds: 0 });
  const appleMutation = useAppleSignIn();
  // Apple's mutation also saves the name, which the next screen may show.
  const isFinished = useSession() !== null && !appleMutation.isPending;

  usePreventRemove(step === "code" && !isFinished, () => setStep("email"));

  useEffect(() => {
    if (!isFinished) return;
    if (APP_PATH_PATTERN.test(next)) router.replace(next as Href);
    else navigateBack();
  }, [isFinished, next]);

  function showCodeStep(nextCodeRequest: CodeRequest): void {
    setCodeRequest(nextCodeRequest);
    setStep("code");
  }

  return (
    <Screen>
      <StackHeader />
      {step === "code" ? (
        <CodeStep {...codeRequest} onChangeEmail={() => setStep("email")} />
      ) : (
        <EmailStep initialEmail={codeRequest.email} onCodeRequested={showCodeStep}>
          <AppleSignInOption mutation={appleMutation} />
        </EmailStep>
      )}
    </Screen>
  );
}
