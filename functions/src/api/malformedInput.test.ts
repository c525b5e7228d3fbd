import fc from "fast-check";
import { CALL_NAMES, createCallSampler } from "../../../dev/testing/call-samples";
import { listOutcomes } from "../../../dev/testing/listOutcomes";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";

jest.mock("firebase-functions/logger");

const backend = setUpTestBackend();

const MUTATIONS_PER_CALL = 40;
/** After a success, these calls would refuse every later mutation of the same sample unread. */
const SINGLE_USE_CALLS = [
  "deleteAccount",
  "placeOrder",
  "saveMenuItem",
  "saveDeal",
  "updateShopDetails",
  "updateOpeningHours",
  "updateDeliverySettings",
  "updateKitchenSettings",
];
const MALFORMED_VALUES = [
  undefined,
  null,
  true,
  -1,
  0,
  0.5,
  Number.MAX_SAFE_INTEGER,
  "",
  "a/../b",
  "__name__",
  "x".repeat(20_000),
  "\ud83d",
  "0000-01-01T00:00:00.000Z",
  "9999-12-31T23:59:59.999Z",
  "9999-12-31",
  "00000000-0000-4000-8000-000000000000",
  {},
  [],
  Array(2500).fill("a"),
];

function listPaths(value) {
  if (typeof value !== "object" || value === null) return [[]];
  return [
    [],
    ...Object.entries(value).flatMap(([key, child]) =>
      listPaths(child).map((path) => [key, ...path]),
    ),
  ];
}

function replaceAtPath(value, [key, ...remainingPath], replacement) {
  if (key === undefined) return replacement ?? null;
  const child =
    remainingPath.length === 0
      ? replacement
      : replaceAtPath(value[key], remainingPath, replacement);
  return Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: child });
}

function sampleMutations(input) {
  const mutations = listPaths(input).flatMap((path) =>
    MALFORMED_VALUES.map((value) => ({ path, value })),
  );
  const length = Math.min(mutations.length, MUTATIONS_PER_CALL);
  const [sample] = fc.sample(fc.subarray(mutations, { minLength: length, maxLength: length }), {
    seed: 2027,
    numRuns: 1,
    unbiased: true,
  });
  return sample;
}

test.each(CALL_NAMES)("%s accepts or clearly refuses malformed input", async (callName) => {
  const sampler = await createCallSampler(backend);
  let sample = await sampler.prepareCall(callName);

  const failures = [];
  for (const { path, value } of sampleMutations(sample.input)) {
    const [outcome] = await listOutcomes([
      sample.sendCall(replaceAtPath(sample.input, path, value)),
    ]);
    if (["internal", "unreachable", "timeout"].includes(outcome)) {
      failures.push(`${outcome}: ${path.join(".")}=${JSON.stringify(value)?.slice(0, 40)}`);
    }
    if (outcome === "success" && SINGLE_USE_CALLS.includes(callName)) {
      sample = await sampler.prepareCall(callName);
    }
  }

  expect(failures).toEqual([]);
});
