import express from "express";
import { execFile } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { promisify } from "node:util";
import { LOOPBACK_HOST, PORTS } from "../environment";
import { startProcess } from "./lifecycle";
import { waitForPort } from "./ports";

// NativeWind finds its configuration by working directory. From the root, native bundles lack styles.
const EXPO_PROJECT_DIRECTORY = "dev";
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_NO_METRO_LAZY: "1",
  EXPO_NO_TYPESCRIPT_SETUP: "1",
};

export async function startExpo(publicHost: string): Promise<void> {
  const isLoopback = publicHost === LOOPBACK_HOST;
  void startProcess(
    "expo",
    ["start", isLoopback ? "--localhost" : "--lan", `--port=${PORTS.expo}`],
    {
      cwd: EXPO_PROJECT_DIRECTORY,
      stdio: ["ignore", "inherit", "inherit"],
      // Headless mode turns off the Bonjour announcement and the download of the standalone DevTools.
      env: { ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: "1", EXPO_PUBLIC_DEV_HOST: publicHost },
    },
  );
  await waitForPort(PORTS.expo);
}

/** Exports the browser preview in production mode, and serves it on Expo's port. */
export async function servePreviewExport(): Promise<void> {
  await promisify(execFile)("expo", ["export", "--platform=web"], {
    cwd: EXPO_PROJECT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
  const outputDirectory = path.resolve("dev/dist");
  const server = express()
    .use(express.static(outputDirectory))
    .use((_request, response) => response.sendFile("index.html", { root: outputDirectory }))
    .listen(PORTS.expo, LOOPBACK_HOST);
  await once(server, "listening");
}
