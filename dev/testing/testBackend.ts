import "./silenceDebugLogs";

import type { Role } from "@/domain/accounts";
import { createApiClient, type ApiClient } from "@/services/apiClient";
import axios from "axios";
import express from "express";
import type { Request } from "firebase-functions/https";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import pTimeout from "p-timeout";
import { createFunctions } from "../../functions/src/createFunctions";
import type { Dependencies } from "../../functions/src/dependencies";
import {
  connectEmulatorFirestore,
  createEmulatorUser,
  emulatorAuth,
  type EmulatorUser,
} from "../emulatorClients";
import { LOOPBACK_HOST, PORTS } from "../environment";
import { createDevDependencies, type DevDependencies } from "../functions/devDependencies";
import { createPaymentPage } from "../functions/payments/paymentPage";
import { writeShopData, type ShopData } from "../seed/writeShopData";
import { TEST_NOW } from "./builders";
import {
  createFakeAccountDependencies,
  type FakeAccountDependencies,
} from "./fakeAccountDependencies";

const DRAIN_TIMEOUT_MS = 5000;

export type TestBackend = DevDependencies &
  FakeAccountDependencies & {
    functionsUrl: string;
    /** A signed-out client. */
    api: ApiClient;
    createUser(role: Role): Promise<EmulatorUser>;
    seed(shopData: ShopData): Promise<void>;
    /** Replaces dependencies for later calls, for example to inject a fault. */
    overrideDependencies(overrides: Partial<Dependencies>): void;
    /** Runs the scheduled function once. */
    reconcileOrders(): Promise<void>;
    stop(): Promise<void>;
  };

/** All test backends share the Auth emulator, so each test needs its own addresses. */
export function generateEmailAddress(prefix: string): string {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.com`;
}

/**
 * Serves the functions over HTTP from this process, on an empty database in the Firestore emulator.
 * Each test has its own shop, clock and fakes, so tests run in parallel and beside `npm run dev`.
 */
export async function startTestBackend(): Promise<TestBackend> {
  const application = express().use(express.json({ limit: "32mb" }), express.urlencoded());
  const server = application.listen(0, LOOPBACK_HOST);
  await once(server, "listening");
  // An idle connection that the server closes while a client reuses it would fail the request.
  server.keepAliveTimeout = 0;
  const functionsUrl = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;

  const projectId = `demo-test-${randomUUID().slice(0, 13)}`;
  const firestore = connectEmulatorFirestore(projectId);
  const fakes = {
    ...createFakeAccountDependencies(),
    ...createDevDependencies({ firestore, auth: emulatorAuth, functionsUrl }),
  };
  fakes.clock.setNow(TEST_NOW);

  const dependencies: Dependencies = { ...fakes };
  const { api, photos, reconcileOrders } = createFunctions(() => dependencies);
  const httpFunctions = { api, photos, paymentPage: createPaymentPage(fakes.paymentGateway) };
  const invocations: unknown[] = [];
  for (const [name, httpFunction] of Object.entries(httpFunctions)) {
    application.use(`/${name}`, (request, response) => {
      invocations.push(httpFunction(request as Request, response));
    });
  }

  return {
    ...fakes,
    functionsUrl,
    api: createApiClient({ functionsUrl, getIdToken: async () => null }),
    createUser: (role) =>
      createEmulatorUser({ firestore, functionsUrl }, generateEmailAddress(role), role),
    seed: (shopData) => writeShopData(firestore, shopData),
    overrideDependencies: (overrides) => void Object.assign(dependencies, overrides),
    reconcileOrders: async () =>
      reconcileOrders.run({ scheduleTime: fakes.clock.getNow().toISOString() }),
    async stop() {
      server.close().closeAllConnections();
      // A handler that is still running would fail on the terminated client.
      await pTimeout(Promise.allSettled(invocations), {
        milliseconds: DRAIN_TIMEOUT_MS,
        message: false,
      });
      await firestore.terminate();
      await axios.delete(
        `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
      );
    },
  };
}
