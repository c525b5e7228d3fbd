import type { Firestore } from "firebase-admin/firestore";
import { randomUUID } from "node:crypto";
import { connectEmulatorFirestore } from "../../../dev/emulatorClients";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";
import { allocateOrderNumber } from "./allocateOrderNumber";

const backend = setUpTestBackend();

test("numbers concurrent callers in the order of their calls", async () => {
  const numbers = await Promise.all(
    Array.from({ length: 200 }, () => allocateOrderNumber(backend.firestore)),
  );

  expect(numbers).toEqual(Array.from({ length: 200 }, (_, index) => index + 1));
});

describe("with two instances", () => {
  let instances: Firestore[];
  beforeEach(() => {
    const projectId = `demo-test-${randomUUID().slice(0, 13)}`;
    instances = [connectEmulatorFirestore(projectId), connectEmulatorFirestore(projectId)];
  });
  afterEach(() => Promise.all(instances.map((instance) => instance.terminate())));

  test("gives concurrent callers unique numbers", async () => {
    const calls = instances.flatMap((instance) =>
      Array.from({ length: 20 }, () => allocateOrderNumber(instance)),
    );

    expect(new Set(await Promise.all(calls)).size).toBe(40);
  });

  test("gives alternating callers increasing numbers", async () => {
    const numbers = [];
    for (const instance of [...instances, ...instances])
      numbers.push(await allocateOrderNumber(instance));

    expect(numbers).toEqual([1, 2, 3, 4]);
  });
});
