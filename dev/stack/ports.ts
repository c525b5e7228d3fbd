import { once } from "node:events";
import { connect } from "node:net";
import waitUntil from "p-wait-for";
import { LOOPBACK_HOST, PORTS } from "../environment";

const START_TIMEOUT_MS = 180_000;

export async function isPortInUse(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST);
  try {
    await once(socket, "connect");
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function requireFreePorts(): Promise<void> {
  for (const [serverName, port] of Object.entries(PORTS)) {
    if (await isPortInUse(port)) {
      throw new Error(`Port ${port} (${serverName}) is in use. Stop the process that holds it.`);
    }
  }
}

export function waitForPort(port: number): Promise<void> {
  return waitUntil(() => isPortInUse(port), {
    interval: 250,
    timeout: { milliseconds: START_TIMEOUT_MS, message: `No server started: port=${port}` },
  });
}
