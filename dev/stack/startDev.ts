import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { getFunctionsEmulatorUrl, LOOPBACK_HOST, PORTS, PREVIEW_URL } from "../environment";
import { seedEmulators } from "../seed/seedEmulators";
import { TEST_LOGIN_CODE, TEST_LOGIN_EMAILS } from "../testLogins";
import { EMULATOR_LOG_PATH, startEmulators } from "./emulators";
import { startExpo } from "./expo";
import { runUntilShutdown } from "./lifecycle";
import { startMailInbox } from "./mailInbox";
import { requireFreePorts } from "./ports";
import { requireEmulatorPrerequisites } from "./prerequisites";
import { startScheduler } from "./scheduler";

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal);
  if (!lanInterface) throw new Error("--lan needs a network interface with an IPv4 address.");
  return lanInterface.address;
}

function printSummary(publicHost: string, isEmpty: boolean): void {
  console.log(`
Lantern Lane is running${isEmpty ? " with no shop data" : ""}. Ctrl-C stops everything.

  Browser preview  ${PREVIEW_URL} (each window signs in separately)
  Metro            ${publicHost}:${PORTS.expo}
  Functions        ${getFunctionsEmulatorUrl(publicHost)}
  Mail inbox       smtp://${LOOPBACK_HOST}:${PORTS.smtp} (messages are printed here)

  Test logins      ${Object.values(TEST_LOGIN_EMAILS).join(", ")}
  Their code       ${TEST_LOGIN_CODE} (any other address gets a random code, printed here)
  Postcodes        LW1 1AA (the shop), LW1 2AB (1.2 km), LW4 2ZZ (4.2 km, outside the zone)
`);
}

runUntilShutdown(async () => {
  const { values } = parseArgs({
    options: {
      empty: { type: "boolean", default: false },
      lan: { type: "boolean", default: false },
    },
  });
  requireEmulatorPrerequisites();
  await requireFreePorts();
  const publicHost = values.lan ? findLanAddress() : LOOPBACK_HOST;

  console.log(`Starting the emulators and Expo. Emulator output goes to ${EMULATOR_LOG_PATH}.`);
  startMailInbox();
  await Promise.all([startEmulators(publicHost), startExpo(publicHost)]);
  await seedEmulators({ isEmpty: values.empty });
  startScheduler();
  printSummary(publicHost, values.empty);
});
