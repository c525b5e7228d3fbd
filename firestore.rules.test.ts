import { ALLERGENS } from "@/domain/allergens";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { deleteDoc, doc, getDoc, setDoc, setLogLevel, updateDoc } from "firebase/firestore";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { LOOPBACK_HOST, PORTS } from "./dev/environment";
import { buildOrder, buildProfile } from "./dev/testing/builders";

const PROFILE_PATH = "profiles/owner";
const ORDER_PATH = "orders/order-1";
const address = {
  id: randomUUID(),
  userId: "owner",
  label: "Home",
  line1: "14 Mill Lane",
  postcode: "LW1 2AB",
  lat: 52.5,
  lng: -1,
  notes: "",
};
const ADDRESS_PATH = `${PROFILE_PATH}/addresses/${address.id}`;

let environment;

function getReference(clientName, path) {
  const contextFactories = {
    owner: () => environment.authenticatedContext("owner"),
    "second customer": () => environment.authenticatedContext("second-customer"),
    manager: () => environment.authenticatedContext("manager", { role: "manager" }),
    "password session": () =>
      environment.authenticatedContext("owner", { firebase: { sign_in_provider: "password" } }),
    "signed-out client": () => environment.unauthenticatedContext(),
  };
  return doc(contextFactories[clientName]().firestore(), path);
}

function writeAsServer(path, data) {
  return environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), path), data, { merge: true }),
  );
}

function expectDenied(request) {
  return expect(request).rejects.toMatchObject({ code: "permission-denied" });
}

beforeAll(async () => {
  setLogLevel("silent");
  environment = await initializeTestEnvironment({
    projectId: "demo-rules",
    firestore: {
      host: LOOPBACK_HOST,
      port: PORTS.firestore,
      rules: readFileSync("firestore.rules", "utf8"),
    },
  });
});

beforeEach(async () => {
  await environment.clearFirestore();
  await writeAsServer(PROFILE_PATH, buildProfile({ id: "owner" }));
  await writeAsServer(ORDER_PATH, buildOrder({ userId: "owner" }));
});

afterAll(() => environment.cleanup());

describe("the owner", () => {
  test("updates their name, phone and preferences", async () => {
    const changes = {
      name: "Samira",
      phone: "+447700900999",
      allergies: ALLERGENS,
      notificationsEnabled: false,
    };
    const reference = getReference("owner", PROFILE_PATH);

    await updateDoc(reference, changes);

    expect((await getDoc(reference)).data()).toMatchObject(changes);
  });

  test.each([
    { role: "manager" },
    { email: "other@example.com" },
    { isAdmin: true },
    { name: 7 },
    { phone: "call me" },
    { allergies: ["kryptonite"] },
  ])("cannot write %j to their profile", async (changes) => {
    await expectDenied(updateDoc(getReference("owner", PROFILE_PATH), changes));
  });

  test("cannot delete their profile", async () => {
    await expectDenied(deleteDoc(getReference("owner", PROFILE_PATH)));
  });

  test("cannot create their profile", async () => {
    await environment.clearFirestore();

    await expectDenied(setDoc(getReference("owner", PROFILE_PATH), buildProfile({ id: "owner" })));
  });

  test("saves an address", async () => {
    const reference = getReference("owner", ADDRESS_PATH);

    await setDoc(reference, address);

    expect((await getDoc(reference)).data()).toEqual(address);
  });

  test("deletes an address", async () => {
    await writeAsServer(ADDRESS_PATH, address);
    const reference = getReference("owner", ADDRESS_PATH);

    await deleteDoc(reference);

    expect((await getDoc(reference)).exists()).toBe(false);
  });

  test.each([
    { userId: "second-customer" },
    { lat: "north" },
    { lng: 500 },
    { postcode: "nowhere" },
    { line1: " " },
    { isInZone: true },
  ])("cannot save an address with %j", async (changes) => {
    await expectDenied(setDoc(getReference("owner", ADDRESS_PATH), { ...address, ...changes }));
  });

  test("cannot save an address once deletion has started", async () => {
    await writeAsServer(PROFILE_PATH, { deletionRequestedAt: "2027-01-15T19:00:00.000Z" });

    await expectDenied(setDoc(getReference("owner", ADDRESS_PATH), address));
  });

  test("cannot save an address without a profile", async () => {
    await environment.clearFirestore();

    await expectDenied(setDoc(getReference("owner", ADDRESS_PATH), address));
  });

  test("reads their order", async () => {
    expect((await getDoc(getReference("owner", ORDER_PATH))).get("number")).toBe(142);
  });
});

test("a session that began with a password cannot read its own profile", async () => {
  await expectDenied(getDoc(getReference("password session", PROFILE_PATH)));
});

describe.each(["second customer", "manager", "signed-out client"])("a %s", (clientName) => {
  test("cannot write another user's profile", async () => {
    await expectDenied(updateDoc(getReference(clientName, PROFILE_PATH), { name: "Mallory" }));
  });

  test("cannot write another user's address", async () => {
    await expectDenied(setDoc(getReference(clientName, ADDRESS_PATH), address));
  });

  test.each([PROFILE_PATH, ADDRESS_PATH, ORDER_PATH])(
    "cannot read another user's document %#",
    async (path) => {
      await expectDenied(getDoc(getReference(clientName, path)));
    },
  );
});

describe.each(["owner", "manager"])("a client signed in as the %s", (clientName) => {
  test.each([
    [ORDER_PATH, { paymentStatus: "paid" }],
    [ORDER_PATH, { totalPence: 1 }],
    ["orders/order-2", { userId: "owner" }],
    ["menuCategories/noodles", { items: [{ pricePence: 1 }] }],
    ["shop/settings", { deliveryFeePence: 0 }],
    ["shop/menuManifest", { categories: [] }],
    ["deals/deal-1", { value: 100 }],
    ["dealRedemptions/redemption-1", { orderId: "order-1" }],
  ])("cannot write %s with %j", async (path, data) => {
    await expectDenied(setDoc(getReference(clientName, path), data, { merge: true }));
  });

  test.each(["deals", "dealRedemptions", "signInCodes", "pushTokens", "photos"])(
    "cannot read %s",
    async (collectionName) => {
      await expectDenied(getDoc(getReference(clientName, `${collectionName}/any`)));
    },
  );
});
