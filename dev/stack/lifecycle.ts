import { spawn, type ChildProcess, type SpawnOptions } from "node:child_process";
import { once } from "node:events";

const FORCE_KILL_DELAY_MS = 20_000;

/** `env` is added to this process's environment. */
type ProcessOptions = Omit<SpawnOptions, "env"> & { env?: Record<string, string> };

const cleanupCallbacks: (() => unknown)[] = [];
let isShuttingDown = false;

export function registerCleanup(cleanUp: () => unknown): void {
  cleanupCallbacks.push(cleanUp);
}

/** Runs every registered cleanup callback, then exits. */
async function shutDown(exitCode: number): Promise<void> {
  if (isShuttingDown) return;
  isShuttingDown = true;
  await Promise.allSettled(cleanupCallbacks.map(async (cleanUp) => cleanUp()));
  process.exit(exitCode);
}

/** Starts a long-running process. It is stopped at shutdown, and its own exit causes a shutdown. */
export function startProcess(
  command: string,
  commandArguments: string[],
  { env, ...options }: ProcessOptions,
): ChildProcess {
  const subprocess = spawn(command, commandArguments, {
    ...options,
    env: { ...process.env, ...env },
  });
  const exit = once(subprocess, "exit");
  registerCleanup(async () => {
    subprocess.kill("SIGINT");
    setTimeout(() => subprocess.kill("SIGKILL"), FORCE_KILL_DELAY_MS);
    await exit;
  });
  subprocess.on("exit", (exitCode) => {
    if (!isShuttingDown && exitCode !== 0)
      console.error(`Process exited: command=${command}, exitCode=${exitCode}`);
    void shutDown(exitCode ?? 1);
  });
  return subprocess;
}

/** Runs `start`, and shuts down on a termination signal or, after printing one line, on an error. */
export function runUntilShutdown(start: () => Promise<void>): void {
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => shutDown(130));
  start().catch((error: Error) => {
    if (!isShuttingDown) console.error(error.message);
    return shutDown(1);
  });
}
