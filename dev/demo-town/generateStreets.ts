import { measureAngle, measureOffsetDistanceM, type GenerateRandom } from "./geometry";
import { OPEN_SPACES } from "./landmarks";
import { NEIGHBOURHOODS, translateOffset, type Offset } from "./townPlan";

const STEP_M = 55;
const JUNCTION_DISTANCE_M = 48;
const BARRIER_CLEARANCE_M = 120;
const JUNCTION_SPACING_M = 150;
const MAX_STEP_COUNT = 12;
const MIN_VERTEX_COUNT = 3;
const BUILT_UP_RADIUS_FACTOR = 1.2;

type Junction = { position: Offset; angle: number };

function findPointNear(points: Offset[], position: Offset, distanceM: number): Offset | undefined {
  return points.find((point) => measureOffsetDistanceM(point, position) < distanceM);
}

function isBuildable(position: Offset, barrierPoints: Offset[]): boolean {
  return (
    NEIGHBOURHOODS.some(
      ({ centre, radiusM }) =>
        measureOffsetDistanceM(centre, position) < radiusM * BUILT_UP_RADIUS_FACTOR,
    ) &&
    OPEN_SPACES.every(
      ({ centre, radiusM }) => measureOffsetDistanceM(centre, position) > radiusM + STEP_M,
    ) &&
    !findPointNear(barrierPoints, position, BARRIER_CLEARANCE_M)
  );
}

/** Returns evenly spaced starting points on both sides of `path`. */
function listJunctions(path: Offset[]): Junction[] {
  const junctions: Junction[] = [];
  let distanceM = 0;
  path.forEach((position, index) => {
    const previous = path[index - 1] ?? position;
    distanceM += measureOffsetDistanceM(previous, position);
    if (distanceM < JUNCTION_SPACING_M) return;
    distanceM = 0;
    const angle = measureAngle(previous, position);
    junctions.push(
      { position, angle: angle + Math.PI / 2 },
      { position, angle: angle - Math.PI / 2 },
    );
  });
  return junctions;
}

/** Fills the neighbourhoods with streets that branch from `roads` and avoid `barriers`. */
export function generateStreets(
  roads: Offset[][],
  barriers: Offset[][],
  generateRandom: GenerateRandom,
): Offset[][] {
  const roadPoints = roads.flat();
  const barrierPoints = barriers.flat();

  /** Extends a street until it meets another or leaves the buildable land. */
  function traceStreet({ position: start, angle }: Junction): Offset[] {
    const curvature = (generateRandom() - 0.5) * 0.12;
    const street = [start];
    let position = start;
    for (let stepIndex = 0; stepIndex < MAX_STEP_COUNT; stepIndex++) {
      position = translateOffset(position, STEP_M, angle + curvature * stepIndex);
      if (!isBuildable(position, barrierPoints)) break;
      const junction = findPointNear(roadPoints, position, JUNCTION_DISTANCE_M);
      street.push(position);
      if (junction) return stepIndex === 0 ? [] : [...street, junction];
    }
    return street;
  }

  const streets: Offset[][] = [];
  const junctionQueue = roads.flatMap(listJunctions);
  for (const junction of junctionQueue) {
    const street = generateRandom() < 0.75 ? traceStreet(junction) : [];
    if (street.length < MIN_VERTEX_COUNT) continue;
    streets.push(street);
    roadPoints.push(...street);
    junctionQueue.push(...listJunctions(street));
  }
  return streets;
}
