import { encodeOsmExtract } from "../../../dev/testing/osmExtract";
import { setUpTemporaryDirectory } from "../../../dev/testing/temporaryDirectory";
import { readOsmFeatures } from "./readOsmFeatures";

const directory = setUpTemporaryDirectory();
/** A node's latitude equals its id, so that a test can identify a vertex. */
const NODES = [1, 2, 3].map((id) => ({ type: "node", id, lat: id, lon: 0, tags: {} }));

async function readFeatures(...elements) {
  const path = directory.writeFile("town.osm.pbf", encodeOsmExtract([...NODES, ...elements]));
  return (await readOsmFeatures(path)).map(({ lines, ...feature }) => ({
    ...feature,
    nodeIds: lines.map((line) => line.map(({ lat }) => lat)),
  }));
}

test("joins the ways of a named road, whatever their direction", async () => {
  const tags = { highway: "residential", name: "Mill Lane" };

  const features = await readFeatures(
    { type: "way", id: 1, nodes: [2, 3], tags },
    { type: "way", id: 2, nodes: [2, 1], tags },
  );

  expect(features).toEqual([{ kind: "street", name: "Mill Lane", nodeIds: [[1, 2, 3]] }]);
});

test("assembles a multipolygon's ring from untagged ways", async () => {
  const members = [1, 2].map((ref) => ({ type: "way", ref }));

  const features = await readFeatures(
    { type: "way", id: 1, nodes: [1, 2], tags: {} },
    { type: "way", id: 2, nodes: [2, 3, 1], tags: {} },
    { type: "relation", id: 1, members, tags: { type: "multipolygon", natural: "water" } },
  );

  expect(features).toEqual([{ kind: "water", nodeIds: [[1, 2, 3, 1]] }]);
});

test("reads a settlement's name and position", async () => {
  const tags = { place: "town", name: "Lanwick" };

  const features = await readFeatures({ type: "node", id: 4, lat: 4, lon: 0, tags });

  expect(features).toEqual([{ kind: "town", name: "Lanwick", nodeIds: [[4]] }]);
});

test("omits a node that the extract has clipped", async () => {
  const [railway] = await readFeatures({
    type: "way",
    id: 1,
    nodes: [1, 2, 99],
    tags: { railway: "rail" },
  });

  expect(railway.nodeIds).toEqual([[1, 2]]);
});

test("ignores a way that the map does not draw", async () => {
  expect(
    await readFeatures({ type: "way", id: 1, nodes: [1, 2], tags: { highway: "footway" } }),
  ).toEqual([]);
});
