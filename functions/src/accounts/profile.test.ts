import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";
import { ensureProfile, getProfileReference } from "./profileStore";

const backend = setUpTestBackend();
let customer;

beforeEach(async () => {
  customer = await backend.createUser("customer");
});

function updateProfile(changes) {
  return customer.api.call("updateProfile", changes);
}

describe("getProfile", () => {
  test("returns the caller's profile", async () => {
    expect(await customer.api.call("getProfile", {})).toMatchObject({
      id: customer.userId,
      email: customer.email,
      role: "customer",
      name: "",
      allergies: [],
    });
  });

  test("creates a missing profile with the account's role", async () => {
    const staffMember = await backend.createUser("staff");
    await getProfileReference(backend.firestore, staffMember.userId).delete();

    expect(await staffMember.api.call("getProfile", {})).toMatchObject({ role: "staff" });
  });

  test("creates no profile for a deleted account", async () => {
    await getProfileReference(backend.firestore, customer.userId).delete();
    await backend.auth.deleteUser(customer.userId);

    await expect(ensureProfile(backend, customer.userId)).rejects.toMatchObject({
      errorCode: "account_deleted",
    });
  });
});

describe("updateProfile", () => {
  test("stores the trimmed name and the phone number in E.164 format", async () => {
    await updateProfile({ name: " Sam Lee ", phone: "07700 900123" });

    expect(await customer.api.call("getProfile", {})).toMatchObject({
      name: "Sam Lee",
      phone: "+447700900123",
    });
  });

  test("keeps the fields that the request omits", async () => {
    await updateProfile({ name: "Sam", phone: "07700 900123" });

    expect(await updateProfile({ allergies: ["peanuts"] })).toMatchObject({
      name: "Sam",
      phone: "+447700900123",
      allergies: ["peanuts"],
    });
  });

  test("removes the phone number when it is empty", async () => {
    await updateProfile({ phone: "07700 900123" });

    expect(await updateProfile({ phone: " " })).toMatchObject({ phone: "" });
  });

  test("ignores a role or email address in the request", async () => {
    const profile = await updateProfile({ role: "manager", email: "other@example.com" });

    expect(profile).toMatchObject({ role: "customer", email: customer.email });
  });

  test("refuses a name above the length limit", async () => {
    await expect(updateProfile({ name: "a".repeat(81) })).rejects.toThrow("at most 80 characters");
  });

  test("refuses a malformed phone number", async () => {
    await expect(updateProfile({ phone: "0770" })).rejects.toThrow("Enter a phone number");
  });

  test("refuses an account whose deletion has started", async () => {
    await getProfileReference(backend.firestore, customer.userId).update({
      deletionRequestedAt: backend.clock.getNow().toISOString(),
    });

    await expect(updateProfile({ name: "Sam" })).rejects.toMatchObject({
      errorCode: "account_deleted",
    });
  });
});
