import { startTestBackend, type TestBackend } from "./testBackend";

/** Registers Jest hooks that start a backend for each test. The result is that test's backend. */
export function setUpTestBackend(): TestBackend {
  const backend = {} as TestBackend;
  beforeEach(async () => {
    Object.assign(backend, await startTestBackend());
  });
  afterEach(() => backend.stop());
  return backend;
}
