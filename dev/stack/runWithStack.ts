import { LOOPBACK_HOST, PORTS } from "../environment";
import { seedEmulators } from "../seed/seedEmulators";
import { startEmulators } from "./emulators";
import { servePreviewExport } from "./expo";
import { runUntilShutdown, startProcess } from "./lifecycle";
import { startMailInbox } from "./mailInbox";
import { isPortInUse, requireFreePorts } from "./ports";
import { findChromiumPath, requireEmulatorPrerequisites } from "./prerequisites";

// Usage: runWithStack [--preview] <command> [arguments…]
// Runs the command with the emulators, and with --preview the browser preview, then stops them.
// A running `npm run dev` is used instead of a new stack.

async function startStack(needsPreview: boolean): Promise<void> {
  requireEmulatorPrerequisites();
  await requireFreePorts();
  console.log(`Starting the emulators${needsPreview ? " and exporting the browser preview" : ""}.`);
  startMailInbox();
  await startEmulators(LOOPBACK_HOST);
  await seedEmulators({ isEmpty: false });
  if (needsPreview) await servePreviewExport();
}

runUntilShutdown(async () => {
  const needsPreview = process.argv[2] === "--preview";
  const [command, ...commandArguments] = process.argv.slice(needsPreview ? 3 : 2);
  if (!command) throw new Error("Missing argument: command");
  if (needsPreview) findChromiumPath();

  const isStackRunning = (await isPortInUse(PORTS.smtp)) && (await isPortInUse(PORTS.emulatorHub));
  if (!isStackRunning) await startStack(needsPreview);
  void startProcess(command, commandArguments, { stdio: "inherit" });
});
