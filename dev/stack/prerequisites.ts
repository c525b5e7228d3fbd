import which from "which";

/** Returns the path of the first of `commands` that is installed. */
function requireCommand(prerequisite: string, commands: string[]): string {
  const commandPath = commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!commandPath) {
    throw new Error(`${prerequisite} is missing: "${commands[0]}" is not on PATH. See README.md.`);
  }
  return commandPath;
}

export function requireEmulatorPrerequisites(): void {
  requireCommand("Java", ["java"]);
  requireCommand("The Firebase CLI", ["firebase"]);
}

export function findChromiumPath(): string {
  return (
    process.env.CHROMIUM_PATH ??
    requireCommand("Chromium", ["chromium", "chromium-browser", "google-chrome"])
  );
}
