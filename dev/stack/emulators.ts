import { context as createBuildContext } from "esbuild";
import { createWriteStream } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";
import { DEV_PROJECT_ID, LOOPBACK_HOST } from "../environment";
import { registerCleanup, startProcess } from "./lifecycle";

export const EMULATOR_LOG_PATH = "emulators.log";
const CONFIG_PATH = "firebase.dev.json";
const LAN_CONFIG_PATH = "firebase.lan.json";

/** The Functions emulator reloads whenever the output file changes. */
async function watchFunctionsBundle(): Promise<void> {
  const buildContext = await createBuildContext({
    entryPoints: ["dev/functions/index.ts"],
    outfile: "dev/functions/lib/index.js",
    bundle: true,
    platform: "node",
    packages: "external",
    logLevel: "warning",
  });
  registerCleanup(() => buildContext.dispose());
  await buildContext.rebuild();
  await buildContext.watch();
}

/** The CLI takes its bind addresses only from a configuration file in the project root. */
async function writeLanConfig(): Promise<string> {
  const config = JSON.parse(await readFile(CONFIG_PATH, "utf8"));
  config.emulators.auth.host = "0.0.0.0";
  config.emulators.functions.host = "0.0.0.0";
  await writeFile(LAN_CONFIG_PATH, JSON.stringify(config));
  return LAN_CONFIG_PATH;
}

/** Copies `output` to the log file and its errors to the terminal. Resolves once the emulators are ready. */
function monitorOutput(output: Readable): Promise<void> {
  output.pipe(createWriteStream(EMULATOR_LOG_PATH));
  return new Promise((resolve) => {
    createInterface(output).on("line", (line) => {
      if (line.includes("All emulators ready")) resolve();
      if (/Error:|"severity":"ERROR"/.test(line)) console.error(line);
    });
  });
}

/** Starts the Auth, Firestore and Functions emulators. Devices reach them at `publicHost`. */
export async function startEmulators(publicHost: string): Promise<void> {
  await watchFunctionsBundle();
  const configPath = publicHost === LOOPBACK_HOST ? CONFIG_PATH : await writeLanConfig();
  const { stdout } = startProcess(
    "firebase",
    [
      "emulators:start",
      "--only=auth,firestore,functions",
      `--project=${DEV_PROJECT_ID}`,
      `--config=${configPath}`,
    ],
    {
      stdio: ["ignore", "pipe", "inherit"],
      // In its own process group it gets one SIGINT, from us. A second would leave Java running.
      detached: true,
      env: {
        DEV_PUBLIC_HOST: publicHost,
        // By default each concurrent request starts a process, which can exhaust the memory.
        FUNCTIONS_EMULATOR_PARALLEL: "4",
        FUNCTIONS_DISCOVERY_TIMEOUT: "60",
        METADATA_SERVER_DETECTION: "none",
      },
    },
  );
  if (stdout) await monitorOutput(stdout);
}
