import { translateOffset, type Offset } from "./townPlan";

const SMOOTHING_PASS_COUNT = 5;
const OUTLINE_VERTEX_COUNT = 22;

export type GenerateRandom = () => number;

/** Returns a Park–Miller generator of numbers in (0, 1), so that the town is the same each time. */
export function createRandomGenerator(seed: number): GenerateRandom {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

export function measureOffsetDistanceM(from: Offset, to: Offset): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function measureAngle(from: Offset, to: Offset): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]);
}

/** Returns a curve through `points`, by four-point subdivision. */
export function smoothPath(points: Offset[], passCount = SMOOTHING_PASS_COUNT): Offset[] {
  if (passCount === 0) return points;
  const subdividedPoints = points.flatMap((start, index): Offset[] => {
    const end = points[index + 1];
    if (!end) return [start];
    const before = points[index - 1] ?? start;
    const after = points[index + 2] ?? end;
    const interpolate = (axis: 0 | 1): number =>
      (9 * (start[axis] + end[axis]) - before[axis] - after[axis]) / 16;
    return [start, [interpolate(0), interpolate(1)]];
  });
  return smoothPath(subdividedPoints, passCount - 1);
}

/** Returns an irregular ring of about `radiusM` around `centre`. */
export function createOutline(
  centre: Offset,
  radiusM: number,
  generateRandom: GenerateRandom,
): Offset[] {
  const phase = generateRandom() * 2 * Math.PI;
  return Array.from({ length: OUTLINE_VERTEX_COUNT }, (_, index) => {
    const angle = (index / OUTLINE_VERTEX_COUNT) * 2 * Math.PI;
    const scale =
      0.95 +
      0.18 * Math.sin(2 * angle + phase) +
      0.1 * Math.sin(3 * (angle - phase)) +
      0.1 * generateRandom();
    return translateOffset(centre, radiusM * scale, angle);
  });
}
