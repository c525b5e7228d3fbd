import { listLineAnchors } from "./labelAnchors";

function createLine(...pairs) {
  return pairs.map(([x, y]) => ({ x, y }));
}

test("prefers the middle of a line", () => {
  const [anchor] = listLineAnchors(createLine([0, 0], [100, 0]), 40);

  expect(anchor).toEqual({ x: 50, y: 0, angle: 0 });
});

test("keeps text upright on a line drawn from east to west", () => {
  const [anchor] = listLineAnchors(createLine([100, 100], [0, 0]), 40);

  expect(anchor.angle).toBeCloseTo(Math.PI / 4);
});

test("offers no anchor across a sharp bend", () => {
  expect(listLineAnchors(createLine([0, 0], [30, 0], [30, 30]), 40)).toEqual([]);
});
