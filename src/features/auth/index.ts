export { RoleGuard } from "./components/RoleGuard";
export { useProfileMutation, useProfileQuery } from "./hooks/useProfile";
export { useSessionSync } from "./hooks/useSessionSync";
export { SignInScreen } from "./SignInScreen";
