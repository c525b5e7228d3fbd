/** Appends a path of `candidates` that shares `path`'s last node, and removes it from them. */
function extendPath(path: number[], candidates: Set<number[]>): boolean {
  const endId = path.at(-1);
  if (endId === path[0]) return false;
  for (const candidate of candidates) {
    if (candidate[0] !== endId && candidate.at(-1) !== endId) continue;
    const continuation = candidate[0] === endId ? candidate : [...candidate].reverse();
    path.push(...continuation.slice(1));
    return candidates.delete(candidate);
  }
  return false;
}

/** Joins paths of node ids that share an end. OpenStreetMap splits roads and rings into many ways. */
export function joinPaths(paths: number[][]): number[][] {
  const remainingPaths = new Set(paths);
  const joinedPaths: number[][] = [];
  for (const firstPath of remainingPaths) {
    remainingPaths.delete(firstPath);
    const path = [...firstPath];
    while (extendPath(path, remainingPaths));
    path.reverse();
    while (extendPath(path, remainingPaths));
    joinedPaths.push(path.reverse());
  }
  return joinedPaths;
}
