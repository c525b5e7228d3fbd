import { buildOptionsSnapshot } from "../../../dev/testing/boardOrders";
import { buildOrderLine } from "../../../dev/testing/builders";
import { listKitchenOptionLabels, listOptionLabels } from "./lineOptions";

const platterLine = buildOrderLine({
  isPlatter: true,
  quantity: 2,
  optionsSnapshot: buildOptionsSnapshot("Rolls", "Rolls", "Ribs"),
});

test("counts the choices of one platter", () => {
  expect(listOptionLabels(platterLine)).toEqual(["2 × Rolls", "1 × Ribs"]);
});

test("totals a platter's choices over the quantity for the kitchen", () => {
  expect(listKitchenOptionLabels(platterLine)).toEqual(["4 × Rolls", "2 × Ribs"]);
});

test("lists the options of any other item without counts", () => {
  const line = buildOrderLine({
    quantity: 2,
    optionsSnapshot: buildOptionsSnapshot("Large", "Egg"),
  });

  expect(listKitchenOptionLabels(line)).toEqual(["Large", "Egg"]);
});
