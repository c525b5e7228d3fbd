import { globalAgent } from "node:http";
import { startTestBackend, type TestBackend } from "./testBackend";

/** Registers Jest hooks that start a backend for each test. The result is that test's backend. */
export function setUpTestBackend(): TestBackend {
  const backend = {} as TestBackend;
  beforeEach(async () => {
    Object.assign(backend, await startTestBackend());
  });
  afterEach(() => backend.stop());
  // Keep-alive sockets outlive a test file, and each file's copy of axios adds listeners to them.
  afterAll(() => globalAgent.destroy());
  return backend;
}
