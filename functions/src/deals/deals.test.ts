import { convertToDealInput } from "@/domain/menu-editing";
import { UNSAVED_REVISION } from "@/domain/revisions";
import { randomUUID } from "node:crypto";
import { buildDeal, buildSettings, TEST_NOW } from "../../../dev/testing/builders";
import { setUpMenuManager } from "../../../dev/testing/setUpMenuManager";
import { getRedemptionReference } from "./dealStore";

const manager = setUpMenuManager();
const { backend } = manager;
const deal = buildDeal();

function saveDeal(changes = {}) {
  const input = convertToDealInput({ ...deal, revision: UNSAVED_REVISION }, "Europe/London");
  return manager.call("saveDeal", { ...input, ...changes });
}

async function getCustomerDeals(dealCode = null) {
  return (await backend.api.call("getDeals", { dealCode })).deals;
}

describe("saveDeal", () => {
  test("offers a new deal once when the save is retried", async () => {
    await saveDeal();
    await saveDeal();

    expect(await getCustomerDeals()).toEqual([deal]);
  });

  test("resolves the dates in the shop's time zone", async () => {
    await backend.seed({ settings: buildSettings({ timezone: "Asia/Bangkok" }) });

    await saveDeal({ firstDate: "2027-02-01", lastDate: "2027-02-01" });

    expect(await manager.call("listDeals", {})).toMatchObject([
      { validFrom: "2027-01-31T17:00:00.000Z", validTo: "2027-02-01T17:00:00.000Z" },
    ]);
  });

  test("refuses another deal's code in any letter case", async () => {
    await saveDeal();

    await expect(saveDeal({ id: randomUUID(), code: " lantern10 " })).rejects.toThrow(
      "“10% off over £20” already uses this code.",
    );
  });

  test("refuses a code that exceeds the length limit once it is in upper case", async () => {
    await expect(saveDeal({ code: "straße".repeat(5) })).rejects.toThrow("at most 30 characters");
  });

  test("gives a code to only one of two concurrent saves", async () => {
    await Promise.allSettled([saveDeal(), saveDeal({ id: randomUUID() })]);

    expect(await manager.call("listDeals", {})).toHaveLength(1);
  });

  test("accepts several deals without a code", async () => {
    await saveDeal({ code: "" });
    await saveDeal({ code: "", id: randomUUID() });

    expect(await getCustomerDeals()).toMatchObject([{ code: null }, { code: null }]);
  });

  test("keeps a deal inactive that was switched off during the edit", async () => {
    await saveDeal();
    await manager.call("setDealActive", { id: deal.id, active: false });

    await saveDeal({ revision: 1, value: 15 });

    expect(await manager.call("listDeals", {})).toMatchObject([{ value: 15, active: false }]);
  });

  test("refuses an edit that started before another was saved", async () => {
    await saveDeal();
    await saveDeal({ revision: 1, value: 15 });

    await expect(saveDeal({ revision: 1, value: 20 })).rejects.toMatchObject({
      errorCode: "edit_conflict",
    });
  });

  test("does not restore a deal that was deleted during the edit", async () => {
    await saveDeal();
    await manager.call("deleteDeal", { id: deal.id });

    await expect(saveDeal({ revision: 1 })).rejects.toThrow(
      "This deal was deleted while you were editing it.",
    );
  });

  test("edits a deal that was stored without a revision", async () => {
    await backend.seed({ deals: [deal] });
    const [{ revision }] = await manager.call("listDeals", {});

    await saveDeal({ revision, value: 15 });

    expect(await getCustomerDeals()).toMatchObject([{ value: 15 }]);
  });
});

test("refuses to switch a deleted deal", async () => {
  await expect(manager.call("setDealActive", { id: deal.id, active: true })).rejects.toThrow(
    "That deal has been deleted.",
  );
});

test("deletes a deal", async () => {
  await saveDeal();

  await manager.call("deleteDeal", { id: deal.id });

  expect(await getCustomerDeals(deal.code)).toEqual([]);
});

describe("getDeals", () => {
  test.each([
    ["is inactive", { active: false }],
    ["has not started", { validFrom: "2027-01-16T00:00:00.000Z" }],
    ["ends at this instant", { validTo: TEST_NOW.toISOString() }],
  ])("omits a deal that %s", async (_description, overrides) => {
    await backend.seed({ deals: [buildDeal(overrides)] });

    expect(await getCustomerDeals()).toEqual([]);
  });

  test("returns an expired deal for its code", async () => {
    const expiredDeal = buildDeal({ validTo: "2026-01-01T00:00:00.000Z" });
    await backend.seed({ deals: [expiredDeal] });

    expect(await getCustomerDeals(" lantern10 ")).toEqual([expiredDeal]);
  });

  test("reports a redemption only to the customer who made it", async () => {
    await saveDeal({ onePerCustomer: true });
    const customer = await backend.createUser("customer");
    await getRedemptionReference(backend, deal.id, customer).set({});

    const results = await Promise.all(
      [customer.api, manager].map((api) => api.call("getDeals", { dealCode: null })),
    );

    expect(results.map(({ redeemedDealIds }) => redeemedDealIds)).toEqual([[deal.id], []]);
  });
});
