import { MAX_TEAM_SIZE } from "@/domain/settings";
import { buildProfile } from "../../../dev/testing/builders";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";
import { generateEmailAddress } from "../../../dev/testing/testBackend";
import { getProfileReference } from "../accounts/profileStore";
import { removeRole } from "./handlers";
import { syncRoleClaims } from "./roleClaims";

const backend = setUpTestBackend();
let manager;

beforeEach(async () => {
  manager = await backend.createUser("manager");
});
afterEach(() => jest.restoreAllMocks());

async function readRoles({ email }) {
  const { uid, customClaims } = await backend.auth.getUserByEmail(email);
  const profile = await getProfileReference(backend.firestore, uid).get();
  return { claim: customClaims?.role, profile: profile.get("role") };
}

async function attemptRemovalDuringAuthOutage({ email }) {
  jest
    .spyOn(backend.auth, "setCustomUserClaims")
    .mockRejectedValueOnce(new Error("Injected Auth outage"));
  await expect(removeRole(backend, { email })).rejects.toThrow("Injected Auth outage");
}

test("grants a role to a customer, whatever the address's letter case", async () => {
  const customer = await backend.createUser("customer");

  await manager.api.call("grantRole", {
    email: ` ${customer.email.toUpperCase()} `,
    role: "staff",
  });

  expect(await readRoles(customer)).toEqual({ claim: "staff", profile: "staff" });
});

test("grants a role to someone who has never signed in", async () => {
  const email = generateEmailAddress("new");

  await manager.api.call("grantRole", { email, role: "manager" });

  expect(await readRoles({ email })).toEqual({ claim: "manager", profile: "manager" });
});

test("lists who has not signed in yet", async () => {
  const email = generateEmailAddress("new");
  await manager.api.call("grantRole", { email, role: "staff" });

  expect(await manager.api.call("listTeam", {})).toMatchObject([
    { email: manager.email, role: "manager", hasSignedIn: true },
    { email, role: "staff", hasSignedIn: false },
  ]);
});

test("does not list customers", async () => {
  await backend.createUser("customer");

  expect(await manager.api.call("listTeam", {})).toHaveLength(1);
});

test("refuses a removed staff account on its next call", async () => {
  const staff = await backend.createUser("staff");

  await manager.api.call("removeRole", { email: staff.email });

  await expect(staff.api.call("listLiveOrders", {})).rejects.toMatchObject({
    errorCode: "permission_denied",
  });
});

test("removing an unknown address creates no account", async () => {
  const email = generateEmailAddress("unknown");

  await manager.api.call("removeRole", { email });

  expect((await backend.auth.getUsers([{ email }])).users).toEqual([]);
});

test.each([
  ["removeRole", {}],
  ["grantRole", { role: "staff" }],
])("%s refuses to demote the last manager", async (callName, input) => {
  await expect(
    manager.api.call(callName, { ...input, email: manager.email }),
  ).rejects.toMatchObject({ errorCode: "last_manager" });
});

test("one of two managers who leave concurrently stays a manager", async () => {
  const managers = [manager, await backend.createUser("manager")];

  await Promise.allSettled(managers.map(({ api, email }) => api.call("removeRole", { email })));

  expect(await Promise.all(managers.map(readRoles))).toEqual(
    expect.arrayContaining([
      { claim: "manager", profile: "manager" },
      { claim: "customer", profile: "customer" },
    ]),
  );
});

test("completes a removal whose claim could not be written", async () => {
  const staff = await backend.createUser("staff");
  await attemptRemovalDuringAuthOutage(staff);

  await syncRoleClaims(backend);

  expect(await readRoles(staff)).toEqual({ claim: "customer", profile: "customer" });
});

test("a retried removal writes the claim that the first attempt could not", async () => {
  const staff = await backend.createUser("staff");
  await attemptRemovalDuringAuthOutage(staff);

  await manager.api.call("removeRole", { email: staff.email });

  expect(await readRoles(staff)).toEqual({ claim: "customer", profile: "customer" });
});

test("lists a member whose profile was created without an email address", async () => {
  const customer = await backend.createUser("customer");
  await getProfileReference(backend.firestore, customer.userId).update({ email: null });

  await manager.api.call("grantRole", { email: customer.email, role: "staff" });

  expect(await manager.api.call("listTeam", {})).toHaveLength(2);
});

test("refuses a member above the team size limit", async () => {
  const batch = backend.firestore.batch();
  for (let index = 1; index < MAX_TEAM_SIZE; index += 1) {
    const id = `staff-${index}`;
    batch.set(getProfileReference(backend.firestore, id), buildProfile({ id, role: "staff" }));
  }
  await batch.commit();

  await expect(
    manager.api.call("grantRole", { email: generateEmailAddress("new"), role: "staff" }),
  ).rejects.toThrow("at most 50 people");
});
