import { roleGrantSchema, type RoleGrant, type TeamMember } from "@/domain/settings";
import { useApiMutation } from "@/providers";
import { Button, ErrorNotice, FormTextField, Sheet } from "@/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { RoleChoices } from "./RoleChoices";

export function NewMemberSheet({
  team,
  onClose,
}: {
  team: TeamMember[];
  onClose(): void;
}): ReactNode {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(roleGrantSchema),
    defaultValues: { email: "", role: "staff" as const },
  });
  const { value: selectedRole, onChange: setRole } = useController({ control, name: "role" }).field;
  const { mutate, isPending, error } = useApiMutation("grantRole", { invalidates: ["listTeam"] });

  function addMember(grant: RoleGrant): void {
    // Granting again would change an existing member's role without saying so.
    if (team.some(({ email }) => email === grant.email)) {
      setError("email", { message: "They're already on the team." });
    } else {
      mutate(grant, { onSuccess: onClose });
    }
  }

  return (
    <Sheet title="Add someone" onClose={onClose}>
      <FormTextField
        control={control}
        name="email"
        label="Email address"
        hint="They sign in with this address, then open staff mode from Account."
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <RoleChoices selectedRole={selectedRole} onChange={setRole} />
      <ErrorNotice error={error} />
      <Button label="Add to team" isLoading={isPending} onPress={handleSubmit(addMember)} />
    </Sheet>
  );
}
