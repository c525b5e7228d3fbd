import { SETUP_STEPS, type SetupStep } from "@/domain/settings";
import { Button, QueryContent, Screen, ScreenBody, StackHeader, Text } from "@/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SetupProgress } from "./components/SetupProgress";
import { SetupStepRow, type SetupStepState } from "./components/SetupStepRow";
import { useRemainingSetupSteps } from "./hooks/useRemainingSetupSteps";

type StepDefinition = {
  title: string;
  description: string;
  actionLabel: string;
  openScreen(): void;
};

const STEP_DEFINITIONS: Record<SetupStep, StepDefinition> = {
  details: {
    title: "Shop details",
    description: "Your address and phone number",
    actionLabel: "Add shop details",
    openScreen: () => router.navigate("/staff/manage/shop-details"),
  },
  hours: {
    title: "Opening hours",
    description: "When customers can order",
    actionLabel: "Set opening hours",
    openScreen: () => router.navigate("/staff/manage/hours"),
  },
  delivery: {
    title: "Delivery",
    description: "How far you go, or collection only",
    actionLabel: "Choose delivery or collection",
    openScreen: () => router.navigate("/staff/manage/delivery"),
  },
  menu: {
    title: "Menu",
    description: "Add a dish, or import a spreadsheet",
    actionLabel: "Add your menu",
    openScreen: () => router.dismissTo("/staff/menu"),
  },
};

function getStepState(step: SetupStep, remainingSteps: SetupStep[]): SetupStepState {
  if (!remainingSteps.includes(step)) return "complete";
  return step === remainingSteps[0] ? "current" : "pending";
}

function SetupChecklist({ remainingSteps }: { remainingSteps: SetupStep[] }): ReactNode {
  const nextStep = remainingSteps[0] && STEP_DEFINITIONS[remainingSteps[0]];
  return (
    <ScreenBody
      footer={
        nextStep ? (
          <Button label={nextStep.actionLabel} onPress={nextStep.openScreen} />
        ) : (
          <Button label="Go to orders" onPress={() => router.dismissTo("/staff")} />
        )
      }
    >
      <View className="gap-1">
        <Text role="heading" variant="title">
          {nextStep ? "Let's open your shop" : "You're ready for orders"}
        </Text>
        <Text color="muted">
          {nextStep
            ? "Four short steps and you're taking orders. You can change any of it later."
            : "Customers can order whenever you're open. Keep the Orders screen on to hear each new one."}
        </Text>
      </View>
      <SetupProgress remainingCount={remainingSteps.length} />
      <View className="gap-2">
        {SETUP_STEPS.map((step, index) => {
          const { title, description, openScreen } = STEP_DEFINITIONS[step];
          return (
            <SetupStepRow
              key={step}
              stepNumber={index + 1}
              title={title}
              description={description}
              state={getStepState(step, remainingSteps)}
              onPress={openScreen}
            />
          );
        })}
      </View>
    </ScreenBody>
  );
}

export function SetupScreen(): ReactNode {
  const setupQuery = useRemainingSetupSteps();
  return (
    <Screen>
      <StackHeader fallbackHref="/staff" />
      <QueryContent query={setupQuery} errorTitle="We couldn't load your shop">
        {(remainingSteps) => <SetupChecklist remainingSteps={remainingSteps} />}
      </QueryContent>
    </Screen>
  );
}
