import { buildSettings } from "../../../dev/testing/builders";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";

const backend = setUpTestBackend();
let api;

beforeEach(async () => {
  ({ api } = await backend.createUser("manager"));
});

async function fetchSettings() {
  return (await backend.api.call("getSettings", {})).settings;
}

describe("setPause", () => {
  test("a timed pause replaces an indefinite one", async () => {
    await api.call("setPause", { pause: "until_resumed" });

    await api.call("setPause", { pause: 40 });

    expect(await fetchSettings()).toMatchObject({
      paused: false,
      pausedUntil: expect.stringContaining("2027-01-15T19:40"),
    });
  });

  test.each([20, "until_resumed"])("resuming ends the pause %s", async (pause) => {
    await api.call("setPause", { pause });

    await api.call("setPause", { pause: "resume" });

    expect(await fetchSettings()).toMatchObject({ paused: false, pausedUntil: null });
  });
});

describe("closed dates", () => {
  test("adds a range to the existing dates without duplicates", async () => {
    await backend.seed({ settings: buildSettings({ closedDates: ["2027-02-01", "2027-03-01"] }) });

    await api.call("addClosedDates", { firstDate: "2027-01-31", lastDate: "2027-02-01" });

    expect((await fetchSettings()).closedDates).toEqual(["2027-01-31", "2027-02-01", "2027-03-01"]);
  });

  test("discards the dates before yesterday", async () => {
    await backend.seed({ settings: buildSettings({ closedDates: ["2027-01-13", "2027-01-14"] }) });

    await api.call("addClosedDates", { firstDate: "2027-01-15", lastDate: "2027-01-15" });

    expect((await fetchSettings()).closedDates).toEqual(["2027-01-14", "2027-01-15"]);
  });

  test("refuses a past date", async () => {
    await expect(
      api.call("addClosedDates", { firstDate: "2027-01-14", lastDate: "2027-01-16" }),
    ).rejects.toThrow("Choose today or a later date.");
  });

  test("refuses a date above the limit", async () => {
    await api.call("addClosedDates", { firstDate: "2027-04-01", lastDate: "2027-05-30" });

    await expect(
      api.call("addClosedDates", { firstDate: "2027-12-25", lastDate: "2027-12-25" }),
    ).rejects.toThrow("at most 60 closed dates");
  });

  test("removes only the given range", async () => {
    await api.call("addClosedDates", { firstDate: "2027-02-01", lastDate: "2027-02-04" });

    await api.call("removeClosedDates", { firstDate: "2027-02-02", lastDate: "2027-02-03" });

    expect((await fetchSettings()).closedDates).toEqual(["2027-02-01", "2027-02-04"]);
  });
});
