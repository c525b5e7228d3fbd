import type { OrderLine } from "./schemas";

function formatOptionCounts(line: OrderLine, multiplier: number): string[] {
  const countsByName = new Map<string, number>();
  for (const { name } of line.optionsSnapshot) {
    countsByName.set(name, (countsByName.get(name) ?? 0) + multiplier);
  }
  return [...countsByName].map(([name, count]) => `${count} × ${name}`);
}

/** Returns the choices of one portion: ["Large"], or ["2 × Spring Rolls", "1 × Ribs"] for a platter. */
export function listOptionLabels(line: OrderLine): string[] {
  return line.isPlatter
    ? formatOptionCounts(line, 1)
    : line.optionsSnapshot.map(({ name }) => name);
}

/** Like `listOptionLabels`, with platter dishes totalled over the line's quantity. */
export function listKitchenOptionLabels(line: OrderLine): string[] {
  return line.isPlatter ? formatOptionCounts(line, line.quantity) : listOptionLabels(line);
}
