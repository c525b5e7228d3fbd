export { ContactFields } from "./components/ContactFields";
export { RoleGuard } from "./components/RoleGuard";
export { useContactForm } from "./hooks/useContactForm";
export { useProfileMutation, useProfileQuery } from "./hooks/useProfile";
export { useSessionSync } from "./hooks/useSessionSync";
export { SignInScreen } from "./SignInScreen";
