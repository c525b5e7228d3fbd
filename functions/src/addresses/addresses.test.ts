import { buildSettings, TEST_NOW } from "../../../dev/testing/builders";
import { buildDemoAddress } from "../../../dev/testing/demoAddresses";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";
import { getProfileReference } from "../accounts/profileStore";

const backend = setUpTestBackend();
let customer;

beforeEach(async () => {
  await backend.seed({ settings: buildSettings() });
  customer = await backend.createUser("customer");
});

function saveAddress(overrides = {}) {
  return customer.api.call("saveAddress", { ...buildDemoAddress(), ...overrides });
}

function listAddresses() {
  return customer.api.call("listAddresses", {});
}

async function saveAddresses(addressCount) {
  for (let index = 0; index < addressCount; index++) await saveAddress();
}

test("stores the normalised postcode", async () => {
  await saveAddress({ postcode: "lw12ab" });

  expect(await listAddresses()).toMatchObject([{ postcode: "LW1 2AB" }]);
});

test("derives the coordinates and the owner itself", async () => {
  const { lat, lng } = buildDemoAddress();

  await saveAddress({ lat: 0, lng: 0, userId: "another-user" });

  expect(await listAddresses()).toMatchObject([{ lat, lng, userId: customer.userId }]);
});

test("saves an address outside the delivery radius", async () => {
  expect(await saveAddress({ postcode: "LW4 2ZZ" })).toMatchObject({ postcode: "LW4 2ZZ" });
});

test.each([
  [{ postcode: "LW1 9ZZ" }, "postcode_not_found"],
  [{ postcode: "SW1A 1AA" }, "outside_delivery_zone"],
  [{ line1: " " }, "invalid_input"],
])("refuses %j as %s", async (overrides, errorCode) => {
  await expect(saveAddress(overrides)).rejects.toMatchObject({ errorCode });
});

test("replaces the address with the same id", async () => {
  const { id } = await saveAddress();

  await saveAddress({ id, notes: "Side door" });

  expect(await listAddresses()).toMatchObject([{ id, notes: "Side door" }]);
});

test("lists addresses by label, ignoring letter case", async () => {
  for (const label of ["Work", "gym", "Home"]) await saveAddress({ label });

  expect((await listAddresses()).map(({ label }) => label)).toEqual(["gym", "Home", "Work"]);
});

test("deletes an address", async () => {
  const { id } = await saveAddress();

  await customer.api.call("deleteAddress", { id });

  expect(await listAddresses()).toEqual([]);
});

test("hides an address from another customer", async () => {
  const otherCustomer = await backend.createUser("customer");
  await saveAddress();

  expect(await otherCustomer.api.call("listAddresses", {})).toEqual([]);
});

test("keeps an address that another customer tries to delete", async () => {
  const otherCustomer = await backend.createUser("customer");
  const address = await saveAddress();

  await otherCustomer.api.call("deleteAddress", { id: address.id });

  expect(await listAddresses()).toEqual([address]);
});

test("refuses the 21st address when two are saved concurrently", async () => {
  await saveAddresses(19);

  const results = await Promise.allSettled([saveAddress(), saveAddress()]);

  expect(results.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
    "You can save up to 20 addresses. Delete one to add another.",
  ]);
});

test("edits an address at the limit", async () => {
  await saveAddresses(20);
  const [{ id }] = await listAddresses();

  expect(await saveAddress({ id, label: "Flat" })).toMatchObject({ id, label: "Flat" });
});

test("refuses an account that is being deleted", async () => {
  await getProfileReference(backend.firestore, customer.userId).update({
    deletionRequestedAt: TEST_NOW.toISOString(),
  });

  await expect(saveAddress()).rejects.toMatchObject({ errorCode: "account_deleted" });
});
