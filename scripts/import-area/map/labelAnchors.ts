import type { Point } from "@/domain/delivery";

const SAMPLE_SPACING = 2;
/** The smallest ratio of chord to arc at which straight text still follows a line. */
const MIN_STRAIGHTNESS = 0.975;
const POINT_LABEL_OFFSETS = [0, -14, 14, -28, 28, -42];

/** The centre of a label, and its rotation in radians. */
export type Anchor = Point & { angle: number };

export function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns points at equal distances along `line`. */
function resampleLine(line: Point[]): Point[] {
  const samples: Point[] = [];
  let offset = 0;
  line.forEach((end, index) => {
    const start = line[index - 1] ?? end;
    const length = measureDistance(start, end);
    for (; offset < length; offset += SAMPLE_SPACING) {
      const fraction = offset / length;
      samples.push({
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      });
    }
    offset -= length;
  });
  return samples;
}

/** Returns the straight stretches that are long enough for `textWidth`, from the middle outwards. */
export function listLineAnchors(line: Point[], textWidth: number): Anchor[] {
  const samples = resampleLine(line);
  const sampleSpan = Math.ceil(textWidth / SAMPLE_SPACING);
  const middleIndex = (samples.length - sampleSpan) / 2;
  return [...samples.entries()]
    .sort(([first], [second]) => Math.abs(first - middleIndex) - Math.abs(second - middleIndex))
    .flatMap(([index, start]) => {
      const end = samples[index + sampleSpan];
      if (!end || measureDistance(start, end) < sampleSpan * SAMPLE_SPACING * MIN_STRAIGHTNESS)
        return [];
      // `atan`, unlike `atan2`, never turns the text upside down.
      const angle = Math.atan((end.y - start.y) / (end.x - start.x));
      return { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2, angle };
    });
}

/** Returns the centre of `ring`'s bounding box, unless the text is wider than the box. */
export function listAreaAnchors(ring: Point[], textWidth: number): Anchor[] {
  const xValues = ring.map(({ x }) => x);
  const yValues = ring.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  if (right - left < textWidth) return [];
  return [
    { x: (left + right) / 2, y: (Math.min(...yValues) + Math.max(...yValues)) / 2, angle: 0 },
  ];
}

export function listPointAnchors([point]: Point[]): Anchor[] {
  return point
    ? POINT_LABEL_OFFSETS.map((offset) => ({ x: point.x, y: point.y + offset, angle: 0 }))
    : [];
}
