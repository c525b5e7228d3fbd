import { buildDeal } from "../../../dev/testing/builders";
import { convertToDeal, convertToDealInput, dealInputSchema } from "./dealInput";

const TIMEZONE = "Europe/London";
const input = convertToDealInput({ ...buildDeal(), revision: 1 }, TIMEZONE);

function findErrorMessage(changes) {
  return dealInputSchema.safeParse({ ...input, ...changes }).error?.issues[0].message;
}

test.each([1, 100])("accepts %d percent", (value) => {
  expect(findErrorMessage({ value })).toBeUndefined();
});

test.each([0, 101, 12.5])("refuses %d percent", (value) => {
  expect(findErrorMessage({ value })).toBe("Enter a whole number from 1 to 100.");
});

test("refuses a fixed discount of zero", () => {
  expect(findErrorMessage({ type: "fixed", value: 0 })).toBe("Enter an amount above £0.");
});

test("refuses a last date before the first date", () => {
  expect(findErrorMessage({ firstDate: "2027-02-02", lastDate: "2027-02-01" })).toBe(
    "The last day can't be before the first day.",
  );
});

test("covers the whole of a day on which the clocks change", () => {
  const deal = convertToDeal(
    { ...input, firstDate: "2027-03-28", lastDate: "2027-03-28" },
    TIMEZONE,
  );

  expect(deal).toMatchObject({
    validFrom: "2027-03-28T00:00:00.000Z",
    validTo: "2027-03-28T23:00:00.000Z",
  });
});

test("converts a deal back to the input that made it", () => {
  const summerInput = { ...input, code: "", firstDate: "2027-07-01", lastDate: "2027-07-31" };

  expect(convertToDealInput(convertToDeal(summerInput, TIMEZONE), TIMEZONE)).toEqual(summerInput);
});

test("limits free delivery to delivery orders", () => {
  const deal = convertToDeal(
    { ...input, type: "freeDelivery", value: 0, fulfilment: "collection" },
    TIMEZONE,
  );

  expect(deal.fulfilment).toBe("delivery");
});
